import type {RestaurantDetail} from '@restaurant-discount/contract';

import {type ReviewRow, toReviewView} from '../../factories/reviews';
import {pageRows, toPage} from '../../utils/paging';
import {joinReview, shelfHeads} from './fragments';

const foodNotesShown = 8;

export type ReviewSectionRows = ReviewRow[];

/**
 * One JSON value with every review that a restaurant's page shows, each once, newest first. The arguments are SQL for
 * the restaurant's id and the viewer's, which is NULL for a guest.
 */
export function reviewSectionSql(restaurantId: string, viewerId: string): string {
    return `(
        WITH heads AS (SELECT head.id, shelf."isFoodNote" FROM ${shelfHeads(restaurantId, viewerId)})
        SELECT coalesce(json_agg(shown ORDER BY picked.id DESC), '[]')
        FROM (
            (SELECT id FROM heads ORDER BY id DESC LIMIT ${pageRows})
            UNION (SELECT id FROM heads WHERE "isFoodNote" ORDER BY id DESC LIMIT ${foodNotesShown})
            UNION (SELECT v.id FROM review v WHERE v."memberId" = ${viewerId} AND v."restaurantId" = ${restaurantId})
        ) picked ${joinReview('picked.id')}
    )`;
}

/** Sorts what `reviewSectionSql` read into the page's parts. */
export function toReviewSection(
    rows: ReviewSectionRows,
    viewerId: string | undefined,
): Pick<RestaurantDetail, 'reviews' | 'reviewsNext' | 'foodNotes' | 'myReview'> {
    const views = rows.map(toReviewView);
    const listed = views.filter(view => !view.hidden);
    const {items, next} = toPage(
        listed,
        view => view,
        view => view.id,
    );
    return {
        reviews: items,
        reviewsNext: next,
        foodNotes: listed.filter(view => view.isFoodNote).slice(0, foodNotesShown),
        myReview: views.find(view => view.memberId === viewerId) ?? null,
    };
}
