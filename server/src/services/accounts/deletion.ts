import type {Vote} from '@restaurant-discount/contract';

import type {Member} from '../../entities/Member';
import type {Restaurant} from '../../entities/Restaurant';
import type {Caller, Context} from '../../utils/context';
import type {Sql} from '../../utils/database/Database';
import {Refusal} from '../../utils/refusals';
import {restaurantsHeldBy, returnHeldStock} from '../redemptions/held';
import {moveVotes} from '../reviews/ratings';
import {checkNotLastAdmin, takeTurnToLeave} from './admins';
import {ownRow} from './members';

const tries = 10;

/** The restaurants whose rating or stock changes when the member goes. */
async function restaurantsTouchedBy(sql: Sql, memberId: string, now: Date): Promise<string[]> {
    const reviewed = await sql.rows<{id: string}>('SELECT "restaurantId" AS id FROM review WHERE "memberId" = $1', [
        memberId,
    ]);
    return [...reviewed.map(({id}) => id), ...(await restaurantsHeldBy(sql, memberId, now))];
}

/**
 * Restaurants are locked before the member, who can meanwhile review or unlock at another. Taking that one's lock out
 * of order could deadlock, so then this changes nothing and answers false.
 */
async function tryDeleting(sql: Sql, memberId: string, now: Date): Promise<boolean> {
    await takeTurnToLeave(sql);
    const restaurants = await sql.rows<Pick<Restaurant, 'id' | 'ratingBreakdown'>>(
        'SELECT id, "ratingBreakdown" FROM restaurant WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
        [await restaurantsTouchedBy(sql, memberId, now)],
    );
    const member = ownRow(await sql.rows<Member>('SELECT * FROM member WHERE id = $1 FOR UPDATE', [memberId]));
    await checkNotLastAdmin(sql, member);
    const locked = new Set(restaurants.map(({id}) => id));
    if ((await restaurantsTouchedBy(sql, memberId, now)).some(id => !locked.has(id))) {
        return false;
    }

    await returnHeldStock(sql, memberId, now);
    const removed = await sql.rows<Vote & {restaurantId: string}>(
        'DELETE FROM review WHERE "memberId" = $1 RETURNING "restaurantId", stars, hidden',
        [memberId],
    );
    const votes = new Map(removed.map(vote => [vote.restaurantId, vote]));
    await moveVotes(
        sql,
        restaurants.map(restaurant => ({restaurant, before: votes.get(restaurant.id)})),
    );
    await sql.rows('DELETE FROM member WHERE id = $1', [memberId]);
    return true;
}

/** Deletes a member and all that is theirs. Campaigns keep their meals, cards stay used, restaurants keep photos. */
export async function deleteAccount(ctx: Context, caller: Caller): Promise<void> {
    for (let tried = 0; tried < tries; tried++) {
        if (await ctx.db.transaction(sql => tryDeleting(sql, caller.id, ctx.clock()))) {
            return;
        }
    }
    throw new Refusal('service_unavailable');
}
