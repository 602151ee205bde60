import {serveAccounts} from './accounts';
import {acceptBlanks} from './bodies';
import {serveCampaigns} from './campaigns';
import {serveCards} from './cards';
import {serveOffers} from './offers';
import {servePhotos} from './photos';
import {serveRedemptions} from './redemptions';
import {serveRestaurants} from './restaurants';
import {serveReviews} from './reviews';
import {serveService} from './service';

export const routeGroups = [
    acceptBlanks,
    serveService,
    serveAccounts,
    serveRestaurants,
    serveOffers,
    serveRedemptions,
    serveReviews,
    servePhotos,
    serveCards,
    serveCampaigns,
];
