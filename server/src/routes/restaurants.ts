import type {Api} from './Api';

export function serveRestaurants(_api: Api): void {}
