export interface OfferScreens {
    'Offers/Mine': object;
    'Offers/Unlock': {restaurantId: string; offerId: string};
    'Offers/Use': {redemptionId: string};
    'Offers/Keys': object;
}
