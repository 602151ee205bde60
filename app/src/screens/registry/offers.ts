import type {Registry} from '../../navigation/definitions';
import type {OfferScreens} from '../../navigation/props/offers';

export const offerScreens: Registry<OfferScreens> = {
    'Offers/Mine': {opens: 'root', title: 'common.tabs.offers', load: () => require('../Offers/Mine').default},
    'Offers/Unlock': {opens: 'sheet', title: 'offers.unlock.title', load: () => require('../Offers/Unlock').default},
    'Offers/Use': {opens: 'fullScreen', title: 'offers.use.title', load: () => require('../Offers/Use').default},
    'Offers/Keys': {opens: 'push', title: 'offers.keys.title', load: () => require('../Offers/Keys').default},
};
