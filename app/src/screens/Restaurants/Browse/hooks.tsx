import type {CatalogueItem} from '@restaurant-discount/contract';
import {type ReactElement, useCallback, useMemo, useState} from 'react';

import {RestaurantRow} from '../../../components/restaurants/RestaurantRow';
import type {Position} from '../../../definitions/geography';
import type {Selection} from '../../../definitions/selection';
import {open} from '../../../navigation/commands';
import {metresBetween} from '../../../services/search/distance';
import {type Search, useSearch} from '../../../services/search/hooks';
import {select, type Selected} from '../../../services/search/select';
import {useFilters} from '../../../stores/filters';
import {useLanguage} from '../../../stores/language';
import {useIsShown} from '../../../utils/visibility';

export type Results = Search & Selected & {selection: Selection};

/** What the shared search and selection show. */
export function useResults(origin?: Position): Results {
    const search = useSearch(origin);
    const selection = useFilters(filters => filters.selection);
    const {index, matches} = search;
    const selected = useMemo(() => select(index, matches, selection), [index, matches, selection]);
    return {...search, ...selected, selection};
}

/** A value as it was when the screen was last in front, so that a hidden tab does no work for the other's typing. */
export function useWhileShown<Value>(value: Value): Value {
    const [held, setHeld] = useState(value);
    const shown = useIsShown();
    if (shown && held !== value) {
        setHeld(value);
    }
    return shown ? value : held;
}

export function openRestaurant({id, name}: CatalogueItem): void {
    void open('Restaurants/Detail', {restaurantId: id, name});
}

type RenderRow = (row: {item: CatalogueItem}) => ReactElement;

export function useRenderRow(origin: Position | undefined, offerIsPast: boolean): RenderRow {
    const language = useLanguage();
    const wantedOffers = useFilters(filters => filters.selection.offerKinds);
    return useCallback(
        ({item}) => (
            <RestaurantRow
                item={item}
                language={language}
                metres={origin && metresBetween(origin, item)}
                offerIsPast={offerIsPast}
                wantedOffers={wantedOffers}
                onPress={openRestaurant}
            />
        ),
        [language, origin, offerIsPast, wantedOffers],
    );
}
