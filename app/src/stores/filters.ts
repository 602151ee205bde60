import type {Category} from '@restaurant-discount/contract';
import {create} from 'zustand';

import {noSelection, type Selection} from '../definitions/selection';

interface Filters {
    selection: Selection;
    query: string;
}

/** The one selection and search text that Discover and Map share. */
export const useFilters = create<Filters>(() => ({selection: noSelection, query: ''}));

/** Shows the whole list of one kind: every other filter and the search are cleared. */
export function showOnlyKind(category: Category): void {
    useFilters.setState({selection: {...noSelection, kinds: [category]}, query: ''});
}
