import type {Role} from '@restaurant-discount/contract';

import {Member} from '../../entities/Member';
import type {Context} from '../../utils/context';
import type {Sql} from '../../utils/database/Database';
import {Refusal} from '../../utils/refusals';

/** Any number will do, as long as every instance uses the same one and nothing else does. */
const departureLock = 7_310_002;

/**
 * Deletions and demotions take turns, so that two admins cannot each count on the other, nor two members who blocked
 * or reported each other wait on each other's rows. It is the transaction's first lock.
 */
export async function takeTurnToLeave(sql: Sql): Promise<void> {
    await sql.rows('SELECT pg_advisory_xact_lock($1)', [departureLock]);
}

export async function checkNotLastAdmin(sql: Sql, {id, role}: Member): Promise<void> {
    if (role === 'admin') {
        const others = await sql.rows("SELECT FROM member WHERE role = 'admin' AND id <> $1 LIMIT 1", [id]);
        if (others.length === 0) {
            throw new Refusal('last_admin');
        }
    }
}

export function hasAdmin(ctx: Context): Promise<boolean> {
    return ctx.db.manager.existsBy(Member, {role: 'admin'});
}

export function setRole(ctx: Context, member: Member, role: Role): Promise<void> {
    return ctx.db.transaction(async sql => {
        if (role !== 'admin') {
            await takeTurnToLeave(sql);
            await checkNotLastAdmin(sql, member);
        }
        await sql.manager.update(Member, {id: member.id}, {role});
    });
}
