import {
    type AdminRestaurantItem,
    type AdminRestaurantView,
    type Page,
    type Parsed,
    type Routes,
    rowId,
    taipeiDay,
} from '@restaurant-discount/contract';
import * as v from 'valibot';

import {Restaurant} from '../../entities/Restaurant';
import {type OfferRow, toAdminOfferView} from '../../factories/offers';
import {toAdminRestaurantItem} from '../../factories/restaurants';
import type {Context} from '../../utils/context';
import {cursorText, pageRows, readCursor, toPage} from '../../utils/paging';
import {found} from '../../utils/refusals';
import {availabilitySql} from '../offers/availability';
import {heldCountSql} from '../redemptions/held';

export async function readRestaurantForAdmin(ctx: Context, id: string): Promise<AdminRestaurantView> {
    const now = ctx.clock();
    const restaurant = found(await ctx.db.manager.findOneBy(Restaurant, {id}));
    const rows = await ctx.db.rows<OfferRow & {heldCount: number}>(
        `SELECT o.*, ${availabilitySql('$2')} AS availability, ${heldCountSql('o.id', '$3')} AS "heldCount"
         FROM offer o JOIN restaurant r ON r.id = o."restaurantId" WHERE r.id = $1 ORDER BY o.id DESC`,
        [id, taipeiDay(now), now],
    );
    const offers = rows.map(toAdminOfferView);
    const heldCount = offers.reduce((sum, offer) => sum + offer.heldCount, 0);
    return {...toAdminRestaurantItem(restaurant), offers, heldCount};
}

/** Whether a column holds the search text, $1, whatever its case or its spelling of 臺. */
const holdsSearch = (column: string): string =>
    `strpos(replace(lower(${column}), '臺', '台'), replace(lower($1), '臺', '台')) > 0`;

const nameCursor = v.tuple([cursorText, rowId]);

export async function listRestaurantsForAdmin(
    ctx: Context,
    {search = '', after}: Parsed<Routes['adminRestaurants'], 'query'>,
): Promise<Page<AdminRestaurantItem>> {
    const [name, id] = readCursor(nameCursor, after) ?? ['', '0'];
    const rows = await ctx.db.rows<Restaurant>(
        `SELECT * FROM restaurant r
         WHERE (name, id) > ($2, $3) AND (
             ${holdsSearch('name')} OR ${holdsSearch('address')}
             OR EXISTS (SELECT FROM offer WHERE "restaurantId" = r.id AND ${holdsSearch('title')})
         )
         ORDER BY name, id LIMIT $4`,
        [search, name, id, pageRows],
    );
    return toPage(rows, toAdminRestaurantItem, row => [row.name, row.id]);
}
