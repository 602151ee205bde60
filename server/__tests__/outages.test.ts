import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import pg from 'pg';

import {postgresEngine} from '../src/utils/database/engines';
import {isOutage} from '../src/utils/database/failures';

/** A message of PostgreSQL's wire protocol. */
function message(type, body) {
    const bytes = Buffer.from(`${type}....${body}`);
    bytes.writeInt32BE(bytes.length - 1, 1);
    return bytes;
}

it('survives a database that shuts down in the packet that accepts a connection', async () => {
    const accepted = [message('R', '\0\0\0\0'), message('Z', 'I')];
    const shutDown = message('E', 'SFATAL\0C57P01\0Mterminating connection due to administrator command\0\0');
    const database = createServer(socket =>
        socket.once('data', () => socket.end(Buffer.concat([...accepted, shutDown]))),
    );
    await once(database.listen(0, '127.0.0.1'), 'listening');
    const pool = new pg.Pool(postgresEngine(`postgres://none@127.0.0.1:${database.address().port}/none`, 1).pool);

    const client = await pool.connect();
    expect(await client.query('SELECT').catch(isOutage)).toBe(true);
    client.release();
    expect(pool.totalCount).toBe(0);
    await once(database.close(), 'close');
});

it("takes a stopped database's missing Unix socket for an outage, but not any missing file", async () => {
    const empty = mkdtempSync(path.join(tmpdir(), 'restaurant-discount-'));
    const error = await new pg.Client({host: empty}).connect().catch(failure => failure);
    rmSync(empty, {recursive: true});
    expect([error.code, isOutage(error)]).toEqual(['ENOENT', true]);
    expect(isOutage({code: 'ENOENT', syscall: 'open'})).toBe(false);
});
