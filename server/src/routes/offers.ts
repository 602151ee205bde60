import {routes} from '@restaurant-discount/contract';

import {createOffer} from '../services/offers/editing';
import type {Api} from './Api';

export function serveOffers(api: Api): void {
    const {ctx} = api;

    api.serve(routes.createOffer, ({params, body}) => createOffer(ctx, params.id, body));
}
