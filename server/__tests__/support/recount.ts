/** Lists each restaurant whose stored rating differs from a recount of its visible reviews. It should find none. */
export const wrongRatingsSql = `
    SELECT r.id, r."ratingAvg", r."ratingCount", r."ratingBreakdown", recount.*
    FROM restaurant r CROSS JOIN LATERAL (
        SELECT round(avg(stars), 1)::double precision AS average, count(*)::integer AS count,
            ARRAY[${[1, 2, 3, 4, 5].map(stars => `count(*) FILTER (WHERE stars = ${stars})`)}]::integer[] AS breakdown
        FROM review WHERE "restaurantId" = r.id AND NOT hidden
    ) recount
    WHERE (r."ratingAvg", r."ratingCount", r."ratingBreakdown") IS DISTINCT FROM (average, count, breakdown)`;

/** Lists each photo that a review names but does not hold, or holds but does not name. It should find none. */
export const strayPhotosSql = `
    SELECT * FROM (SELECT id AS "reviewId", unnest("photoIds") AS id FROM review) named
    FULL JOIN (SELECT "reviewId", id FROM photo WHERE "reviewId" IS NOT NULL) held USING ("reviewId", id)
    WHERE named.id IS NULL OR held.id IS NULL`;
