import {type CatalogueItem, categories, type Category, type OfferKind, offerKinds} from '@restaurant-discount/contract';

import type {Selection} from '../../definitions/selection';
import {masksHolding} from './masks';
import type {Rows, SearchIndex} from './searchIndex';

export type KindCounts = Record<Category | 'all', number>;

export interface Selected {
    items: CatalogueItem[];
    /** How many each kind has under the search and the other filters. */
    kindCounts: KindCounts;
}

export interface SheetCounts {
    total: number;
    /** Every city that has a restaurant, with how many it has under the search and the filters other than place. */
    cities: Map<string, number>;
    /** The same for the districts of the chosen city. */
    districts: Map<string, number>;
    /** How many each offer filter has, under the search, the kinds and the place. */
    offers: Record<OfferKind | 'any', number>;
}

/** For each value of the index's three columns, whether a selection lets it through. */
function passing(index: SearchIndex, selection: Selection): Record<'inKinds' | 'inOffers' | 'inPlace', boolean[]> {
    const {kinds, city, districts, offerNow} = selection;
    const offers = selection.offerKinds.length === 0 && offerNow ? offerKinds : selection.offerKinds;
    return {
        inKinds: masksHolding(categories, kinds).map(holds => holds || kinds.length === 0),
        inOffers: masksHolding(offerKinds, offers).map(holds => holds || offers.length === 0),
        inPlace: index.places.map(
            place =>
                city === null ||
                (place.city === city && (districts.length === 0 || districts.includes(place.district))),
        ),
    };
}

function sumWhere(counts: number[], included: boolean[]): number {
    return counts.reduce((sum, count, at) => (included[at] ? sum + count : sum), 0);
}

/** From a count for each mask over `all` to a count for each of its values. */
function countEach<Value extends string>(all: readonly Value[], byMask: number[]): Record<Value, number> {
    const counts = all.map(value => [value, sumWhere(byMask, masksHolding(all, [value]))]);
    return Object.fromEntries(counts);
}

/** Applies a selection to the search's `matches`, and counts the chips in the same pass. */
export function select(index: SearchIndex, matches: Rows, selection: Selection): Selected {
    const {kinds, offers, place} = index;
    const {inKinds, inOffers, inPlace} = passing(index, selection);
    const byKinds = inKinds.map(() => 0);
    const items: CatalogueItem[] = [];
    for (let at = 0; at < matches.length; at++) {
        const row = matches[at]!;
        if (inPlace[place[row]!] && inOffers[offers[row]!]) {
            byKinds[kinds[row]!]!++;
            if (inKinds[kinds[row]!]) {
                items.push(index.items[row]!);
            }
        }
    }
    const all = byKinds.reduce((sum, count) => sum + count);
    return {items, kindCounts: {all, ...countEach(categories, byKinds)}};
}

export function countForSheet(index: SearchIndex, matches: Rows, selection: Selection): SheetCounts {
    const {kinds, offers, place} = index;
    const {inKinds, inOffers, inPlace} = passing(index, selection);
    const byOffers = inOffers.map(() => 0);
    const byPlace = inPlace.map(() => 0);
    for (const row of matches) {
        if (inKinds[kinds[row]!]) {
            byOffers[offers[row]!]! += inPlace[place[row]!] ? 1 : 0;
            byPlace[place[row]!]! += inOffers[offers[row]!] ? 1 : 0;
        }
    }
    const cities = new Map<string, number>();
    const districts = new Map<string, number>();
    index.places.forEach(({city, district}, at) => {
        cities.set(city, (cities.get(city) ?? 0) + byPlace[at]!);
        if (city === selection.city) {
            districts.set(district, byPlace[at]!);
        }
    });
    const any = sumWhere(byOffers, masksHolding(offerKinds, offerKinds));
    return {total: sumWhere(byOffers, inOffers), cities, districts, offers: {any, ...countEach(offerKinds, byOffers)}};
}
