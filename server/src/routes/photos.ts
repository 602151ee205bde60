import type {Api} from './Api';

export function servePhotos(_api: Api): void {}
