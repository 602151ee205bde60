import type {Registry} from '../../navigation/definitions';
import type {AdminScreens} from '../../navigation/props/admin';

export const adminScreens: Registry<AdminScreens> = {
    'Admin/Home': {opens: 'root', title: 'admin.home.title', load: () => require('../Admin/Home').default},
    'Admin/Restaurants': {
        opens: 'push',
        title: 'admin.restaurants.title',
        load: () => require('../Admin/Restaurants').default,
    },
    'Admin/Restaurant': {
        opens: 'push',
        title: 'admin.restaurant.title',
        load: () => require('../Admin/Restaurant').default,
    },
    'Admin/RestaurantForm': {
        opens: 'modal',
        title: 'admin.restaurantForm.title',
        load: () => require('../Admin/RestaurantForm').default,
    },
    'Admin/OfferForm': {
        opens: 'modal',
        title: 'admin.offerForm.title',
        load: () => require('../Admin/OfferForm').default,
    },
    'Admin/Batches': {opens: 'push', title: 'admin.batches.title', load: () => require('../Admin/Batches').default},
    'Admin/BatchForm': {
        opens: 'modal',
        title: 'admin.batchForm.title',
        load: () => require('../Admin/BatchForm').default,
    },
    'Admin/Campaigns': {
        opens: 'push',
        title: 'admin.campaigns.title',
        load: () => require('../Admin/Campaigns').default,
    },
    'Admin/CampaignForm': {
        opens: 'modal',
        title: 'admin.campaignForm.title',
        load: () => require('../Admin/CampaignForm').default,
    },
    'Admin/FindUse': {opens: 'push', title: 'admin.findUse.title', load: () => require('../Admin/FindUse').default},
    'Admin/Figures': {opens: 'push', title: 'admin.figures.title', load: () => require('../Admin/Figures').default},
    'Admin/ResetCode': {
        opens: 'modal',
        title: 'admin.resetCode.title',
        load: () => require('../Admin/ResetCode').default,
    },
};
