import type {BatchView} from '@restaurant-discount/contract';

import type {CardBatch} from '../entities/CardBatch';

export function toBatchView({id, name, count, keys, createdAt}: CardBatch, redeemedCount: number): BatchView {
    return {id, batch: name, count, keys, redeemedCount, createdAt: createdAt.toISOString()};
}
