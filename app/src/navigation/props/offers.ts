export interface OfferScreens {
    'Offers/Mine': object;
    'Offers/Unlock': {restaurantId: string; offerId: string};
    /** With no `intent` it shows the redemption as it stands. `resume` follows a kill of the app. */
    'Offers/Use': {redemptionId: string; intent?: 'start' | 'resume'};
    'Offers/Keys': object;
}
