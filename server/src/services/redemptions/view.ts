import {stateSql, useEndsAtSql} from './state';

/** SQL: a RedemptionRow in JSON, from a redemption named `d` and its restaurant named `place`. */
export function redemptionJsonSql(now: string): string {
    return `(SELECT to_json(shown) FROM (
        SELECT d.id::text, d."memberId"::text, d."offerId"::text, d."restaurantId"::text, ${stateSql(now)} AS state,
            d.title, d.terms, d.kind, d."keysPaid", d."validTo", d."unlockedAt",
            place.name AS "restaurantName", place.address AS "restaurantAddress",
            place.status AS "restaurantStatus", place."photoUrls"[1] AS "restaurantPhotoUrl",
            d.code, d."useStartedAt", ${useEndsAtSql} AS "useEndsAt", d."usedAt", d."voidedAt", d."voidReason",
            d."campaignId"::text, (SELECT title FROM campaign WHERE id = d."campaignId") AS "campaignTitle",
            miss.count AS misses, miss."resetsAt" AS "missesResetAt"
        FROM (SELECT) one LEFT JOIN pin_miss miss
            ON miss."memberId" = d."memberId" AND miss."restaurantId" = d."restaurantId"
            AND miss."resetsAt" > ${now} AND d.state <> 'used'
    ) shown)`;
}

/** SQL: the tables that `redemptionJsonSql` reads. */
export const redemptionTablesSql = 'redemption d JOIN restaurant place ON place.id = d."restaurantId"';
