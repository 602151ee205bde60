import type {Category, RestaurantInput} from '@restaurant-discount/contract';

import {Restaurant} from '../../entities/Restaurant';
import type {Caller, Context} from '../../utils/context';
import type {Sql} from '../../utils/database/Database';
import {hashPin} from '../../utils/hashing';
import {found} from '../../utils/refusals';
import {locate} from '../geocoding';
import {setRestaurantPhotos} from '../photos/attaching';
import {transactOnce} from '../receipts';
import {voidHeld} from '../redemptions/held';
import {clearPinLocks} from '../redemptions/pin';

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
export async function createRestaurant(
    ctx: Context,
    admin: Caller,
    input: RestaurantInput,
    idempotencyKey?: string,
): Promise<string> {
    const row = await newRestaurantRow(ctx, ctx.db, input);
    return transactOnce(ctx, 'restaurant', {caller: admin, idempotencyKey}, async sql => {
        const {id} = await sql.manager.save(sql.manager.create(Restaurant, row));
        await setRestaurantPhotos(sql, id, admin.id, row.photoUrls);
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
    admin: Caller,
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
        if (photoUrls) {
            await setRestaurantPhotos(sql, id, admin.id, photoUrls);
        }
        if (pin) {
            await clearPinLocks(sql, id);
        }
    });
}

/** Voids what members hold there, in the same transaction. Returns how many. */
export function closeRestaurant(ctx: Context, id: string): Promise<number> {
    return ctx.db.transaction(async sql => {
        await lockRestaurant(sql, id);
        const now = ctx.clock();
        await sql.manager.update(Restaurant, {id}, {status: 'closed', updatedAt: now});
        return voidHeld(sql, {restaurantId: id}, now);
    });
}

export async function reopenRestaurant(ctx: Context, id: string): Promise<void> {
    await ctx.db.manager.update(Restaurant, {id}, {status: 'open', updatedAt: ctx.clock()});
}
