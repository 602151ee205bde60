import type {MigrationInterface, QueryRunner} from 'typeorm';

/** A migration never drops data, so none can be undone. To go back, restore a backup. */
export abstract class ForwardMigration implements MigrationInterface {
    protected abstract readonly sql: string;

    async up(runner: QueryRunner): Promise<void> {
        await runner.query(this.sql);
    }

    async down(): Promise<void> {
        throw new Error('Migrations run forward only. Restore a backup instead.');
    }
}
