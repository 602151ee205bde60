/** Whether offer `o` of restaurant `r` can be unlocked on a Taipei day. The catalogue, Detail and unlock all ask this. */
export function availabilitySql(today: string): string {
    return `CASE
        WHEN r.status <> 'open' OR r."storePinHash" IS NULL OR NOT o.active OR o."validTo" < ${today} THEN 'unavailable'
        WHEN o."stockRemaining" = 0 THEN 'sold_out'
        WHEN o."validFrom" > ${today} THEN 'upcoming'
        ELSE 'available'
    END`;
}

/** Sorts offers `o` best first: the admin's rank, fewer keys, discount before free item, sooner end. */
export const bestFirstSql = `o.rank NULLS LAST, o."keyCost", o.kind = 'free_item', o."validTo", o.id`;
