import type {Api} from './Api';

export function serveOffers(_api: Api): void {}
