import {accountRoutes} from './accounts';
import {campaignRoutes} from './campaigns';
import {cardRoutes} from './cards';
import {offerRoutes} from './offers';
import {redemptionRoutes} from './redemptions';
import {restaurantRoutes} from './restaurants';
import {reviewRoutes} from './reviews';
import {serviceRoutes} from './service';

export const routes = {
    ...serviceRoutes,
    ...accountRoutes,
    ...restaurantRoutes,
    ...offerRoutes,
    ...redemptionRoutes,
    ...reviewRoutes,
    ...cardRoutes,
    ...campaignRoutes,
} as const;

export type Routes = typeof routes;
