import type {Api} from './Api';

export function serveCards(_api: Api): void {}
