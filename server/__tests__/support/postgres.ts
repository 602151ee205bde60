import {randomUUID} from 'node:crypto';

import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. CI starts one; without it those tests are skipped. */
const serverUrl = process.env.TEST_DATABASE_URL;

export const describeOnPostgres = serverUrl ? describe : describe.skip;

/** The databases that a test can run on here, for `describe.each`. */
export const engines = serverUrl ? ['embedded', 'postgres'] : ['embedded'];

export async function query(url, text, values = []) {
    const client = new pg.Client(url).on('error', () => {});
    await client.connect();
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

export async function createDatabase() {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await query(serverUrl, `CREATE DATABASE ${name}`);
    return {
        url: Object.assign(new URL(serverUrl), {pathname: name}).href,
        drop: () => query(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
    };
}
