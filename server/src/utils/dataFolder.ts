import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {lock} from 'proper-lockfile';

import {OperatorError} from './refusals';

export interface DataFolder {
    databasePath: string;
    /** The secret kept beside the database, made on first use. */
    keptSecret(make: () => string): string;
    release(): Promise<void>;
}

/** Takes a data folder for this process alone: two processes on one embedded database would corrupt it. */
export async function claimDataFolder(folder: string): Promise<DataFolder> {
    mkdirSync(folder, {recursive: true, mode: 0o700});
    const release = await lock(folder, {
        lockfilePath: path.join(folder, 'lock'),
        stale: 10_000,
        retries: {retries: 12, factor: 1, minTimeout: 1000},
    }).catch(error => {
        throw error.code === 'ELOCKED'
            ? new OperatorError(`Another process is using ${folder}. Stop it first.`)
            : error;
    });
    return {
        databasePath: path.join(folder, 'database'),
        keptSecret(make) {
            const file = path.join(folder, 'secret');
            if (!existsSync(file)) {
                writeFileSync(file, make(), {mode: 0o600, flush: true});
            }
            return readFileSync(file, 'utf8').trim();
        },
        release,
    };
}
