import {randomBytes} from 'node:crypto';

import {type Clock, systemClock} from './clock';
import type {Context} from './context';
import {Database} from './database/Database';
import {embeddedEngine, postgresEngine} from './database/engines';
import {claimDataFolder} from './dataFolder';
import {deriveKeyring} from './keyring';
import {OperatorError} from './refusals';
import type {Settings} from './settings';

const newSecret = (): string => randomBytes(32).toString('base64url');

/** Opens PostgreSQL when the settings name it, and otherwise the embedded database in a folder. */
export async function openStoredContext(
    settings: Settings,
    folder: string,
    clock: Clock = systemClock,
): Promise<Context> {
    if (settings.databaseUrl) {
        if (!settings.secret) {
            throw new OperatorError('SERVER_SECRET is required with DATABASE_URL. Make one: openssl rand -base64 32');
        }
        const db = await Database.open(postgresEngine(settings.databaseUrl, settings.poolSize));
        return {db, clock, settings, keyring: deriveKeyring(settings.secret)};
    }
    const claimed = claimDataFolder(folder);
    const secret = settings.secret ?? claimed.keptSecret(newSecret);
    const db = await Database.open(await embeddedEngine(claimed));
    return {db, clock, settings, keyring: deriveKeyring(secret)};
}

/** Opens an empty database that lasts as long as the process. */
export async function openMemoryContext(settings: Settings, clock: Clock = systemClock): Promise<Context> {
    return {db: await Database.open(await embeddedEngine()), clock, settings, keyring: deriveKeyring(newSecret())};
}
