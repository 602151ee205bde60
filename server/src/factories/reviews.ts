import {
    type BlockView,
    photoUrlOf,
    type PlacedReview,
    type QueuedReview,
    type ReviewView,
} from '@restaurant-discount/contract';

import type {Block} from '../entities/Block';
import type {Review} from '../entities/Review';

/** A time that went through JSON is a string. */
type Time = Date | string;

export interface ReviewRow extends Omit<Review, 'createdAt' | 'editedAt'> {
    displayName: string;
    usedOffer: boolean;
    createdAt: Time;
    editedAt: Time | null;
}

export interface PlacedReviewRow extends ReviewRow {
    restaurantName: string;
}

export interface QueuedReviewRow extends PlacedReviewRow, Pick<QueuedReview, 'openReports' | 'reports'> {}

export interface BlockRow extends Block {
    displayName: string;
}

const instantOf = (time: Time): string => new Date(time).toISOString();

export function toReviewView(row: ReviewRow): ReviewView {
    return {
        id: row.id,
        restaurantId: row.restaurantId,
        memberId: row.memberId,
        displayName: row.displayName,
        stars: row.stars,
        text: row.text,
        isFoodNote: row.isFoodNote,
        photoUrls: row.photoIds.map(photoUrlOf),
        hidden: row.hidden,
        usedOffer: row.usedOffer,
        createdAt: instantOf(row.createdAt),
        editedAt: row.editedAt && instantOf(row.editedAt),
    };
}

export function toPlacedReview(row: PlacedReviewRow): PlacedReview {
    return {...toReviewView(row), restaurantName: row.restaurantName};
}

export function toQueuedReview(row: QueuedReviewRow): QueuedReview {
    return {
        ...toPlacedReview(row),
        openReports: row.openReports,
        reports: row.reports.map(({reason, note, createdAt}) => ({reason, note, createdAt: instantOf(createdAt)})),
    };
}

export function toBlockView(row: BlockRow): BlockView {
    return {memberId: row.authorId, displayName: row.displayName, createdAt: instantOf(row.createdAt)};
}
