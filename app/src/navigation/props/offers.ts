import type {UseIntent} from '../../definitions/acts';

export interface OfferScreens {
    'Offers/Mine': object;
    'Offers/Unlock': {restaurantId: string; offerId: string};
    /** With no `intent` it shows the redemption as it stands. */
    'Offers/Use': {redemptionId: string; intent?: UseIntent};
    'Offers/Keys': object;
}
