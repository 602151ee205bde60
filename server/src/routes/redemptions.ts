import type {Api} from './Api';

export function serveRedemptions(_api: Api): void {}
