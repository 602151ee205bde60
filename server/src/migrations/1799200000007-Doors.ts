import {ForwardMigration} from './ForwardMigration';

export class Doors1799200000007 extends ForwardMigration {
    protected readonly sql = `
        -- Only ever matched exactly, so compared as bytes, which is quickest. A village tells apart equal plates.
        CREATE TABLE door (
            district text COLLATE "C" NOT NULL,
            plate text COLLATE "C" NOT NULL,
            village text COLLATE "C" NOT NULL,
            lat double precision NOT NULL,
            lng double precision NOT NULL,
            PRIMARY KEY (plate, district, village)
        );
    `;
}
