import type {Api} from './Api';

export function serveReviews(_api: Api): void {}
