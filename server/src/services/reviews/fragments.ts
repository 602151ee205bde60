import {pageRows} from '../../utils/paging';
import {hasUsedAtSql} from '../redemptions/history';

/** A `ReviewRow`, from the review `v`. Ids are text, so that they stay strings inside JSON too. */
export const reviewColumns = `
    v.id::text, v."restaurantId"::text, v."memberId"::text, v.stars, v.text, v."isFoodNote", v."photoIds", v.hidden,
    v."createdAt", v."editedAt",
    (SELECT "displayName" FROM member WHERE id = v."memberId") AS "displayName",
    ${hasUsedAtSql('v."memberId"', 'v."restaurantId"')} AS "usedOffer"`;

/** A `PlacedReviewRow`, from the review `v`. */
export const placedColumns = `${reviewColumns},
    (SELECT name FROM restaurant WHERE id = v."restaurantId") AS "restaurantName"`;

/** Joins `shown`, the review with this id. The limit keeps it one look-up a row, and never a scan of the table. */
export function joinReview(id: string, columns: string = reviewColumns): string {
    return `CROSS JOIN LATERAL (SELECT ${columns} FROM review v WHERE v.id = ${id} LIMIT 1) shown`;
}

/** The review `v` is not hidden, and the viewer (NULL for a guest) has not blocked its author. */
export function isListedFor(viewerId: string): string {
    return `NOT v.hidden AND v."memberId" NOT IN (SELECT "authorId" FROM block WHERE "memberId" = ${viewerId})`;
}

/**
 * A restaurant's reviews stand on ten shelves, by stars and by food note or not, newest first. This gives each `shelf`
 * with a page's worth of its reviews as `head`. Any filter and sort is a merge of some of those, so one index serves
 * them all, and no page reads more than ten pages' entries, however many reviews there are.
 *
 * The limit is a subquery so that the planner, not knowing it, reads the index in order. Otherwise it expects a
 * restaurant's usual few reviews, and sorts all of a famous one's.
 */
export function shelfHeads(restaurantId: string, viewerId: string, condition: string = 'true'): string {
    const shelves = [1, 2, 3, 4, 5].map(stars => `(${stars}, false), (${stars}, true)`);
    return `(VALUES ${shelves.join(', ')}) shelf (stars, "isFoodNote") CROSS JOIN LATERAL (
        SELECT v.id FROM review v
        WHERE v."restaurantId" = ${restaurantId} AND v."isFoodNote" = shelf."isFoodNote" AND v.stars = shelf.stars
            AND ${isListedFor(viewerId)} AND ${condition}
        ORDER BY -v.id LIMIT (SELECT ${pageRows})
    ) head`;
}
