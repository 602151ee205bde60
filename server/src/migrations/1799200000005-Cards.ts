import {ForwardMigration} from './ForwardMigration';

export class Cards1799200000005 extends ForwardMigration {
    protected readonly sql = `
        SELECT 1;
    `;
}
