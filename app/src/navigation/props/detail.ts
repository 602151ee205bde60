export interface DetailScreens {
    /** `name` titles the screen while the restaurant loads. */
    'Restaurants/Detail': {restaurantId: string; name?: string};
}
