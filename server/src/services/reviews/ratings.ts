import {summarizeRating} from '@restaurant-discount/contract';

import type {Restaurant} from '../../entities/Restaurant';
import type {Review} from '../../entities/Review';
import type {Sql} from '../../utils/database/Database';

export type Vote = Pick<Review, 'stars' | 'hidden'>;

/** One review's change. A side that is left out stands for no review. */
interface VoteMove {
    restaurant: Pick<Restaurant, 'id' | 'ratingBreakdown'>;
    before?: Vote;
    after?: Vote;
}

const countedStars = (vote: Vote | undefined): number | undefined => (vote?.hidden ? undefined : vote?.stars);

/**
 * Stores the ratings that follow from changed reviews, one a restaurant, without counting the others again.
 * Each restaurant must have been read under its lock, before its review was.
 */
export async function moveVotes(sql: Sql, moves: VoteMove[]): Promise<void> {
    const ratings = moves.flatMap(({restaurant, before, after}) => {
        const [from, to] = [countedStars(before), countedStars(after)];
        const breakdown = restaurant.ratingBreakdown.map(
            (count, index) => count - Number(index + 1 === from) + Number(index + 1 === to),
        );
        return from === to ? [] : [{id: restaurant.id, breakdown, ...summarizeRating(breakdown)}];
    });
    if (ratings.length > 0) {
        await sql.rows(
            `UPDATE restaurant SET ("ratingBreakdown", "ratingAvg", "ratingCount") = (
                 SELECT * FROM jsonb_to_record($1::jsonb -> id::text)
                     AS rating (breakdown integer[], "ratingAvg" double precision, "ratingCount" integer)
             ) WHERE id = ANY ($2)`,
            [Object.fromEntries(ratings.map(rating => [rating.id, rating])), ratings.map(rating => rating.id)],
        );
    }
}
