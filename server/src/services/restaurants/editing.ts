import type {Category, RestaurantInput} from '@restaurant-discount/contract';

import {Restaurant} from '../../entities/Restaurant';
import type {Caller, Context} from '../../utils/context';
import type {Sql} from '../../utils/database/Database';
import {hashPin} from '../../utils/hashing';
import {found} from '../../utils/refusals';
import {locate} from '../geocoding';

export type NewRestaurant = Omit<Restaurant, 'id' | 'ratingAvg' | 'ratingCount' | 'ratingBreakdown'>;

function extraKinds(main: Category, extras: Category[]): Category[] {
    return [...new Set(extras)].filter(kind => kind !== main);
}

/** The row for a new restaurant, geocoded and with its PIN hashed. */
export async function newRestaurantRow(ctx: Context, sql: Sql, input: RestaurantInput): Promise<NewRestaurant> {
    const {name, category, address, hours = '', phone = null, bookingUrl = null, photoUrls = []} = input;
    return {
        name,
        category,
        extraCategories: extraKinds(category, input.extraCategories ?? []),
        address,
        ...(await locate(sql, input)),
        hours,
        phone,
        bookingUrl,
        photoUrls,
        status: 'open',
        storePinHash: input.pin ? await hashPin(ctx.keyring, input.pin) : null,
        updatedAt: ctx.clock(),
    };
}

/** Returns the new restaurant's id. */
export async function createRestaurant(ctx: Context, _admin: Caller, input: RestaurantInput): Promise<string> {
    const row = await newRestaurantRow(ctx, ctx.db, input);
    return ctx.db.transaction(async sql => {
        const {id} = await sql.manager.save(sql.manager.create(Restaurant, row));
        return id;
    });
}

export async function lockRestaurant(sql: Sql, id: string): Promise<Restaurant> {
    const [row] = await sql.rows<Restaurant>('SELECT * FROM restaurant WHERE id = $1 FOR NO KEY UPDATE', [id]);
    return found(row);
}

/** Geocodes again when the address or a coordinate changed. One coordinate alone keeps the other. */
async function relocate(sql: Sql, row: Restaurant, changes: Partial<RestaurantInput>): Promise<Partial<Restaurant>> {
    const {address = row.address, lat, lng} = changes;
    if (lat === undefined && lng === undefined) {
        return address === row.address ? {} : locate(sql, {address});
    }
    return locate(sql, {address, lat: lat === undefined ? row.lat : lat, lng: lng === undefined ? row.lng : lng});
}

export async function editRestaurant(
    ctx: Context,
    _admin: Caller,
    id: string,
    changes: Partial<RestaurantInput>,
): Promise<void> {
    const {pin, name, category, address, hours, phone, bookingUrl, photoUrls} = changes;
    const storePinHash = pin && (await hashPin(ctx.keyring, pin));
    await ctx.db.transaction(async sql => {
        const row = await lockRestaurant(sql, id);
        // TypeORM leaves an undefined field as it is.
        await sql.manager.update(
            Restaurant,
            {id},
            {
                ...{name, category, address, hours, phone, bookingUrl, photoUrls, storePinHash},
                ...(await relocate(sql, row, changes)),
                extraCategories: extraKinds(category ?? row.category, changes.extraCategories ?? row.extraCategories),
                updatedAt: ctx.clock(),
            },
        );
    });
}
