import {cities, type PlaceNames} from '@restaurant-discount/contract';

import type {Selection} from '../../definitions/selection';

/** A list with a value added, or taken out if it was there. */
export function toggled<Value>(values: Value[], value: Value): Value[] {
    return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

/** How many of the filter sheet's choices are on. */
export function sheetChoiceCount({city, districts, offerKinds, offerNow}: Selection): number {
    return Number(city !== null) + districts.length + offerKinds.length + Number(offerNow);
}

export function isFiltering(selection: Selection): boolean {
    return selection.kinds.length + sheetChoiceCount(selection) > 0;
}

/** Those that have a restaurant or are chosen, in the official order. */
function offered(all: readonly PlaceNames[], counts: Map<string, number>, chosen: string[]): string[] {
    return all.map(({name}) => name).filter(name => counts.has(name) || chosen.includes(name));
}

export function citiesToOffer(counts: Map<string, number>): string[] {
    return offered(cities, counts, []);
}

export function districtsToOffer(counts: Map<string, number>, {city, districts}: Selection): string[] {
    return offered(cities.find(({name}) => name === city)?.districts ?? [], counts, districts);
}
