import {
    type BatchView,
    cardCodeLength,
    codeLetters,
    type Page,
    type Parsed,
    type Reply,
    type Routes,
    rowId,
} from '@restaurant-discount/contract';

import {CardBatch} from '../../entities/CardBatch';
import {toBatchView} from '../../factories/cards';
import type {Context} from '../../utils/context';
import {violates} from '../../utils/database/failures';
import {pageRows, readCursor, toPage} from '../../utils/paging';
import {randomCode} from '../../utils/random';
import {Refusal} from '../../utils/refusals';

/** It starts with a letter, so that no spreadsheet takes it for a number. */
const newCardCode = (): string => randomCode(1, codeLetters) + randomCode(cardCodeLength - 1);

export async function createBatch(
    ctx: Context,
    {batch: name, count, keys}: Parsed<Routes['createCards'], 'body'>,
): Promise<Reply<Routes['createCards']>> {
    const codes = Array.from({length: count}, newCardCode);
    try {
        return await ctx.db.transaction(async ({manager, rows}) => {
            const batch = await manager.save(manager.create(CardBatch, {name, count, keys, createdAt: ctx.clock()}));
            await rows(
                `INSERT INTO card_code (code, "batchId", serial)
                 SELECT code, $1, serial FROM unnest($2::text[]) WITH ORDINALITY made (code, serial)`,
                [batch.id, codes],
            );
            return {...toBatchView(batch, 0), codes};
        });
    } catch (error) {
        throw violates(error, 'card_batch_name_key') ? new Refusal('batch_taken') : error;
    }
}

export async function listBatches(ctx: Context, after?: string): Promise<Page<BatchView>> {
    const rows = await ctx.db.rows<CardBatch & {redeemed: number}>(
        `SELECT batch.*,
             (SELECT count(*)::integer FROM card_code WHERE "batchId" = batch.id AND "redeemedAt" IS NOT NULL) AS redeemed
         FROM card_batch batch WHERE $1::bigint IS NULL OR id < $1 ORDER BY id DESC LIMIT $2`,
        [readCursor(rowId, after), pageRows],
    );
    return toPage(
        rows,
        row => toBatchView(row, row.redeemed),
        row => row.id,
    );
}
