import {Accounts1799200000001} from './1799200000001-Accounts';
import {Restaurants1799200000002} from './1799200000002-Restaurants';
import {CatalogueVersion1799200000003} from './1799200000003-CatalogueVersion';
import {Redemptions1799200000004} from './1799200000004-Redemptions';
import {Cards1799200000005} from './1799200000005-Cards';
import {Reviews1799200000006} from './1799200000006-Reviews';
import {Doors1799200000007} from './1799200000007-Doors';

export const migrations = [
    Accounts1799200000001,
    Restaurants1799200000002,
    CatalogueVersion1799200000003,
    Redemptions1799200000004,
    Cards1799200000005,
    Reviews1799200000006,
    Doors1799200000007,
];
