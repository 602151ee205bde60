import {ForwardMigration} from './ForwardMigration';

export class Reviews1799200000006 extends ForwardMigration {
    protected readonly sql = `
        SELECT 1;
    `;
}
