/** The mean of some stars to one decimal, rounded half up in whole numbers so that 87 over 20 is 4.4. */
export function averageRating(starSum: number, count: number): number | null {
    return count === 0 ? null : Math.floor((starSum * 20 + count) / (count * 2)) / 10;
}

/** The count and average of a breakdown, which lists how many reviews gave 1 to 5 stars. */
export function summarizeRating(breakdown: readonly number[]): {ratingAvg: number | null; ratingCount: number} {
    const ratingCount = breakdown.reduce((sum, count) => sum + count, 0);
    const starSum = breakdown.reduce((sum, count, index) => sum + count * (index + 1), 0);
    return {ratingAvg: averageRating(starSum, ratingCount), ratingCount};
}

/** What a review adds to a rating. A hidden one adds nothing. */
export interface Vote {
    stars: number;
    hidden: boolean;
}

/** A breakdown after one review has changed. A side that is left out stands for no review. */
export function moveVote(breakdown: readonly number[], before?: Vote | null, after?: Vote | null): number[] {
    const counts = (vote: Vote | null | undefined, stars: number): number =>
        vote && !vote.hidden && vote.stars === stars ? 1 : 0;
    return breakdown.map((count, index) => count - counts(before, index + 1) + counts(after, index + 1));
}
