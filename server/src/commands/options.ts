import {InvalidArgumentError, Option} from 'commander';

import type {Context} from '../utils/context';
import {openStoredContext} from '../utils/openContext';
import {readSettings} from '../utils/settings';

export function portOption(): Option {
    return new Option('--port <number>', 'the port to listen on; 0 takes any free one')
        .default(3000)
        .argParser(text => {
            if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) {
                throw new InvalidArgumentError('A port is a number from 0 to 65535.');
            }
            return Number(text);
        });
}

export function dataOption(): Option {
    return new Option('--data <folder>', 'the embedded database, used when DATABASE_URL is not set').default(
        'restaurant-discount-data',
    );
}

/** Runs a command's work on the operator's database, and closes it afterwards. */
export async function withDatabase<Result>(folder: string, work: (ctx: Context) => Promise<Result>): Promise<Result> {
    const ctx = await openStoredContext(readSettings(process.env), folder);
    try {
        return await work(ctx);
    } finally {
        await ctx.db.close();
    }
}
