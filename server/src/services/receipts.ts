import type {Context} from '../utils/context';
import {digest} from '../utils/hashing';

/*
 * Idempotency. A call that changes something writes its outcome as a receipt, in the same transaction and under the
 * member's lock. A later call with the same key is answered from the receipt. A refusal leaves none.
 */

/** Housekeeping deletes a receipt after this. Until it does, the receipt still answers. */
const keptFor = `INTERVAL '24 hours'`;

/** Binds an Idempotency-Key to its path. Only a digest is stored, whatever a client puts in its keys. */
export function receiptKey(ctx: Context, path: string, idempotencyKey: string | undefined): string | null {
    return idempotencyKey === undefined ? null : digest(ctx.keyring, `${path} ${idempotencyKey}`);
}

/** SQL: the outcome that a member's key has had, or null. */
export function receiptSql(memberId: string, key: string): string {
    return `(SELECT outcome FROM receipt WHERE "memberId" = ${memberId} AND key = ${key})`;
}

/** SQL: keeps the `outcome` of the query named `done`, if that has a row and the call has a key. */
export function keepReceiptSql(memberId: string, key: string, now: string): string {
    return `INSERT INTO receipt SELECT ${memberId}, ${key}, outcome, ${now}::timestamptz + ${keptFor}
        FROM done WHERE ${key}::text IS NOT NULL`;
}
