import {type CatalogueItem, categories, offerKinds} from '@restaurant-discount/contract';

import {foldName} from './fold';
import {maskOf} from './masks';
import {placeLabels, vocabulary} from './vocabulary';

/** A district that has restaurants. */
export interface Place {
    city: string;
    district: string;
    /** Its folded names, once search has needed them. */
    labels?: string;
}

/** Restaurants as their positions in the catalogue, in the order in which they are shown. */
export type Rows = readonly number[];

/** The catalogue as columns, which a pass reads without visiting thousands of objects. */
export interface SearchIndex {
    items: readonly CatalogueItem[];
    /** Every row, in the server's name order. */
    byName: Rows;
    /** Each row's main and extra kinds, as a mask over `categories`. */
    kinds: Uint8Array;
    /** The kinds of each row's offers, as a mask over `offerKinds`. */
    offers: Uint8Array;
    /** Each row's position in `places`. */
    place: Uint16Array;
    places: Place[];
    /** The folded names, as far as `prepare` has come. */
    names: string[];
    /** All of them, a line each, and the row of each character there. Set when `prepare` is done. */
    text?: {lines: string; rowAt: Uint32Array};
    foldedNames: Map<string, string>;
}

/**
 * Enough to list, filter and count. Names are folded later, by `prepare`.
 * Pass the same `foldedNames` for each new catalogue, and only new names are folded.
 */
export function indexCatalogue(items: readonly CatalogueItem[], foldedNames = new Map<string, string>()): SearchIndex {
    const kinds = new Uint8Array(items.length);
    const offers = new Uint8Array(items.length);
    const place = new Uint16Array(items.length);
    const places: Place[] = [];
    const positions = new Map<string, number>();
    const byName = items.map((item, row) => {
        const {city, district} = item;
        const key = city + district;
        if (!positions.has(key)) {
            positions.set(key, places.push({city, district}) - 1);
        }
        place[row] = positions.get(key)!;
        kinds[row] = maskOf(categories, [item.category, ...item.extraCategories]);
        offers[row] = maskOf(offerKinds, item.offerKinds);
        return row;
    });
    return {items, byName, kinds, offers, place, places, names: [], foldedNames};
}

function joinLines(names: string[]): SearchIndex['text'] {
    const lines = names.join('\n');
    const rowAt = new Uint32Array(lines.length);
    let start = 0;
    names.forEach((name, row) => {
        rowAt.fill(row, start, start + name.length);
        start += name.length + 1;
    });
    return {lines, rowAt};
}

/** Few enough names to fold between two frames. */
export const namesPerSlice = 200;

/** Folds up to `most` more names, and says whether all are done. A search finishes whatever is left. */
export function prepare(index: SearchIndex, most = Infinity): boolean {
    const {items, names, foldedNames} = index;
    vocabulary();
    for (const {name} of items.slice(names.length, names.length + most)) {
        const place = index.places[index.place[names.length]!]!;
        place.labels ??= placeLabels(place.city, place.district);
        const folded = foldedNames.get(name) ?? foldName(name);
        foldedNames.set(name, folded);
        names.push(folded);
    }
    if (names.length === items.length) {
        index.text ??= joinLines(names);
    }
    return index.text !== undefined;
}
