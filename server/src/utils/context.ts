import type {Role} from '@restaurant-discount/contract';

import type {Clock} from './clock';
import type {Database} from './database/Database';
import type {Keyring} from './keyring';
import type {Settings} from './settings';

/** What every service works with. */
export interface Context {
    db: Database;
    clock: Clock;
    keyring: Keyring;
    settings: Settings;
}

/** The signed-in member behind a request, as the database knows them now. */
export interface Caller {
    id: string;
    role: Role;
    sessionId: string;
}
