import {noSelection} from '../../src/definitions/selection';
import {exactMatches} from '../../src/services/search/exact';
import {parseQuery} from '../../src/services/search/query';
import {indexCatalogue} from '../../src/services/search/searchIndex';
import {select} from '../../src/services/search/select';

export function item(name, fields = {}) {
    return {
        id: name,
        name,
        category: 'other',
        extraCategories: [],
        city: '高雄市',
        district: '苓雅區',
        lat: 22.62,
        lng: 120.31,
        ratingAvg: null,
        ratingCount: 0,
        photoUrl: null,
        bestOffer: null,
        offerKinds: [],
        ...fields,
    };
}

/** The names that a search and a selection show. */
export function shown(items, query, selection = {}, matcher = exactMatches) {
    const index = indexCatalogue(items);
    const matches = matcher(index, index.byName, parseQuery(query));
    return select(index, matches, {...noSelection, ...selection}).items.map(({name}) => name);
}
