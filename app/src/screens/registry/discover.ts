import type {Registry} from '../../navigation/definitions';
import type {DiscoverScreens} from '../../navigation/props/discover';

export const discoverScreens: Registry<DiscoverScreens> = {
    'Restaurants/Discover': {
        opens: 'root',
        title: 'common.tabs.discover',
        load: () => require('../Restaurants/Discover').default,
    },
    'Restaurants/Map': {opens: 'root', title: 'common.tabs.map', load: () => require('../Restaurants/Map').default},
    'Restaurants/Filter': {
        opens: 'sheet',
        title: 'discover.filter.title',
        load: () => require('../Restaurants/Filter').default,
    },
    'Restaurants/Preview': {
        opens: 'sheet',
        title: 'discover.map.preview',
        load: () => require('../Restaurants/Preview').default,
    },
};
