import type {Registry} from '../../navigation/definitions';
import type {DetailScreens} from '../../navigation/props/detail';

export const detailScreens: Registry<DetailScreens> = {
    'Restaurants/Detail': {opens: 'push', title: 'detail.title', load: () => require('../Restaurants/Detail').default},
};
