import type {Position} from '../../definitions/geography';
import type {Rows, SearchIndex} from './searchIndex';

const earthRadius = 6_371_000;
const radians = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function metresBetween(from: Position, to: Position): number {
    const north = Math.sin(((to.lat - from.lat) * radians) / 2);
    const east = Math.sin(((to.lng - from.lng) * radians) / 2);
    const haversine = north * north + Math.cos(from.lat * radians) * Math.cos(to.lat * radians) * east * east;
    return 2 * earthRadius * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Every row, nearest first. Restaurants the same number of metres away stay in name order. */
export function byDistance({items, byName}: SearchIndex, from: Position): Rows {
    const {length} = items;
    // Each number holds a distance and a row, so the engine sorts them itself with no callback.
    const keys = new Float64Array(length);
    items.forEach((item, row) => {
        keys[row] = Math.round(metresBetween(from, item)) * length + row;
    });
    keys.sort();
    return byName.map(at => Math.trunc(keys[at]! % length));
}
