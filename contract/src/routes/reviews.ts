import * as v from 'valibot';

import {choice, flag, inputOf, listOf, oneLine, pageQuery, trimmedText, wholeNumber, writtenText} from '../fields';
import {listLimits, numberLimits, textLimits} from '../limits';
import {ownPhotoUrl, photoSizes} from '../photos';
import {idParam, instant, pageOf, type Route} from '../route';

export const reviewSorts = ['newest', 'highest', 'lowest'] as const;
export type ReviewSort = (typeof reviewSorts)[number];

export const reportReasons = ['abusive', 'spam', 'off_topic', 'private_info', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reviewView = v.object({
    id: v.string(),
    restaurantId: v.string(),
    memberId: v.string(),
    displayName: v.string(),
    stars: v.number(),
    text: v.string(),
    isFoodNote: v.boolean(),
    photoUrls: v.array(v.string()),
    /** True only in what the author or an admin reads. */
    hidden: v.boolean(),
    /** The author has a used redemption at this restaurant. */
    usedOffer: v.boolean(),
    createdAt: instant,
    editedAt: v.nullable(instant),
});
export type ReviewView = v.InferOutput<typeof reviewView>;

const placedReview = v.object({...reviewView.entries, restaurantName: v.string()});
export type PlacedReview = v.InferOutput<typeof placedReview>;

const queuedReview = v.object({
    ...placedReview.entries,
    openReports: v.number(),
    /** The newest open reports. */
    reports: v.array(v.object({reason: v.picklist(reportReasons), note: v.string(), createdAt: instant})),
});
export type QueuedReview = v.InferOutput<typeof queuedReview>;

const blockView = v.object({memberId: v.string(), displayName: v.string(), createdAt: instant});
export type BlockView = v.InferOutput<typeof blockView>;

const refusedWords = inputOf({words: listOf(oneLine(textLimits.refusedWord), listLimits.refusedWords)});

export const reviewRoutes = {
    reviews: {
        method: 'GET',
        path: '/restaurants/:id/reviews',
        summary: "A restaurant's reviews, without hidden ones or those of blocked authors",
        access: 'public',
        params: idParam,
        query: inputOf({
            foodNotes: v.optional(choice(['true', 'false'])),
            stars: v.optional(choice(['1', '2', '3', '4', '5'])),
            sort: v.optional(choice(reviewSorts)),
            ...pageQuery,
        }),
        reply: pageOf(reviewView),
    },
    review: {
        method: 'GET',
        path: '/reviews/:id',
        summary: 'One review',
        access: 'public',
        params: idParam,
        reply: placedReview,
    },
    writeReview: {
        method: 'PUT',
        path: '/restaurants/:id/review',
        summary: "Write or replace the member's review. A food note keeps its photos when `photoUrls` is left out",
        access: 'member',
        params: idParam,
        body: inputOf({
            stars: wholeNumber(numberLimits.stars),
            text: writtenText(textLimits.review),
            isFoodNote: v.optional(flag, false),
            photoUrls: v.optional(listOf(ownPhotoUrl, listLimits.reviewPhotos)),
        }),
        reply: reviewView,
        refusals: ['unavailable'],
    },
    deleteReview: {
        method: 'DELETE',
        path: '/restaurants/:id/review',
        summary: "Delete the member's review and its photos",
        access: 'member',
        params: idParam,
        status: 204,
    },
    myReviews: {
        method: 'GET',
        path: '/me/reviews',
        summary: "The member's reviews, newest first",
        access: 'member',
        query: inputOf(pageQuery),
        reply: pageOf(placedReview),
    },
    reportReview: {
        method: 'POST',
        path: '/reviews/:id/report',
        summary: 'Report a review to the admins. A report hides nothing',
        access: 'member',
        params: idParam,
        body: inputOf({reason: choice(reportReasons), note: v.optional(trimmedText(textLimits.reportNote), '')}),
        status: 204,
        refusals: ['conflict'],
    },
    myBlocks: {
        method: 'GET',
        path: '/me/blocks',
        summary: 'The authors that the member has blocked',
        access: 'member',
        query: inputOf(pageQuery),
        reply: pageOf(blockView),
    },
    block: {
        method: 'PUT',
        path: '/me/blocks/:id',
        summary: "Hide an author's reviews from this member",
        access: 'member',
        params: idParam,
        status: 204,
        refusals: ['conflict'],
    },
    unblock: {
        method: 'DELETE',
        path: '/me/blocks/:id',
        summary: "Show an author's reviews again",
        access: 'member',
        params: idParam,
        status: 204,
    },
    uploadPhoto: {
        method: 'POST',
        path: '/photos',
        summary: 'Store a photo, for a food note or a restaurant. One that nothing uses is cleared away',
        access: 'member',
        upload: true,
        status: 201,
        reply: v.object({id: v.string(), url: v.string(), width: v.number(), height: v.number()}),
        refusals: ['photo_too_large', 'not_a_picture'],
    },
    photo: {
        method: 'GET',
        path: '/photos/:id',
        summary: "A photo. An unattached one, or a hidden review's, needs its author's or an admin's token",
        access: 'public',
        params: v.object({id: v.pipe(v.string(), v.regex(/^[0-9A-Za-z]{1,20}$/))}),
        query: inputOf({size: v.optional(choice(photoSizes), 'large')}),
        media: 'image/webp',
    },
    reviewQueue: {
        method: 'GET',
        path: '/admin/reviews',
        summary: 'Reviews to moderate: reported ones first, then the newest',
        access: 'admin',
        query: inputOf({hidden: v.optional(choice(['true'])), ...pageQuery}),
        reply: pageOf(queuedReview),
    },
    moderateReview: {
        method: 'PATCH',
        path: '/admin/reviews/:id',
        summary: 'Hide or unhide a review, which closes its reports',
        access: 'admin',
        params: idParam,
        body: inputOf({hidden: flag}),
        reply: queuedReview,
    },
    dismissReports: {
        method: 'POST',
        path: '/admin/reviews/:id/dismiss',
        summary: "Close a review's reports and leave it as it is",
        access: 'admin',
        params: idParam,
        reply: queuedReview,
    },
    refusedWords: {
        method: 'GET',
        path: '/admin/refused-words',
        summary: 'The words that a review may not hold',
        access: 'admin',
        reply: refusedWords,
    },
    setRefusedWords: {
        method: 'PUT',
        path: '/admin/refused-words',
        summary: 'Replace the list of refused words',
        access: 'admin',
        body: refusedWords,
        reply: refusedWords,
    },
} as const satisfies Record<string, Route>;
