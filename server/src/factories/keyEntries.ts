import type {KeyEntryView} from '@restaurant-discount/contract';

import type {KeyEntry} from '../entities/KeyEntry';

export type KeyEntryRow = KeyEntry & Pick<KeyEntryView, 'offerTitle' | 'restaurantName'>;

export function toKeyEntryView(row: KeyEntryRow): KeyEntryView {
    const {id, reason, change, balance, offerTitle, restaurantName} = row;
    return {id, reason, change, balance, offerTitle, restaurantName, createdAt: row.createdAt.toISOString()};
}
