export interface DiscoverScreens {
    'Restaurants/Discover': object;
    'Restaurants/Map': object;
    'Restaurants/Filter': object;
    'Restaurants/Preview': {restaurantIds: string[]};
}
