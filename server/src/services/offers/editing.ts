import {type AdminOfferView, type Parsed, problem, type Routes, taipeiDay} from '@restaurant-discount/contract';

import {type OfferRow, toAdminOfferView} from '../../factories/offers';
import type {Context} from '../../utils/context';
import {found, invalid} from '../../utils/refusals';
import {availabilitySql} from './availability';

export async function createOffer(
    ctx: Context,
    restaurantId: string,
    input: Parsed<Routes['createOffer'], 'body'>,
): Promise<AdminOfferView> {
    const {title, terms, kind, keyCost = 1, stockRemaining, validFrom, validTo, rank} = input;
    if (validTo < validFrom) {
        throw invalid({validTo: problem('ends_before_start')});
    }
    const [offer] = await ctx.db.rows<OfferRow>(
        `WITH o AS (
             INSERT INTO offer ("restaurantId", title, terms, kind, "keyCost", "stockRemaining", "validFrom", "validTo", rank)
             SELECT id, $2, $3, $4, $5, $6, $7, $8, $9 FROM restaurant WHERE id = $1 RETURNING *
         )
         SELECT o.*, ${availabilitySql('$10')} AS availability FROM o JOIN restaurant r ON r.id = o."restaurantId"`,
        [restaurantId, title, terms, kind, keyCost, stockRemaining, validFrom, validTo, rank, taipeiDay(ctx.clock())],
    );
    return toAdminOfferView({...found(offer), heldCount: 0});
}
