import type {AdminOfferView, AdminRestaurantItem, CampaignView} from '@restaurant-discount/contract';

/** A form edits the thing that it is given, and adds one when it is given none. */
export interface AdminScreens {
    'Admin/Home': object;
    'Admin/Restaurants': object;
    'Admin/Restaurant': {restaurantId: string};
    'Admin/RestaurantForm': {restaurant?: AdminRestaurantItem; focus?: 'pin' | 'lat'};
    'Admin/OfferForm': {restaurantId: string; offer?: AdminOfferView};
    'Admin/Batches': object;
    'Admin/BatchForm': object;
    'Admin/Campaigns': object;
    'Admin/CampaignForm': {campaign?: CampaignView};
    'Admin/FindUse': object;
    'Admin/Figures': object;
    'Admin/ResetCode': object;
}
