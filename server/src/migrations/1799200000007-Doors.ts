import {ForwardMigration} from './ForwardMigration';

export class Doors1799200000007 extends ForwardMigration {
    protected readonly sql = `
        SELECT 1;
    `;
}
