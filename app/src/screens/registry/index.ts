import type {Registry, Screens} from '../../navigation/definitions';
import {accountScreens} from './account';
import {adminScreens} from './admin';
import {detailScreens} from './detail';
import {discoverScreens} from './discover';
import {offerScreens} from './offers';
import {reviewScreens} from './reviews';

/** A screen's code is loaded when it is first shown. */
export const screens: Registry<Screens> = {
    Launch: {opens: 'root', load: () => require('../Launch').default},
    ...discoverScreens,
    ...detailScreens,
    ...offerScreens,
    ...reviewScreens,
    ...accountScreens,
    ...adminScreens,
};
