import type {Page, Reply, Route} from '@restaurant-discount/contract';
import type {QueryKey} from '@tanstack/react-query';

export type ItemOf<R extends Route> = Reply<R> extends Page<infer Item> ? Item : never;

export interface KeyParts {
    params?: object;
    query?: object;
}

/** The key of a route's data. As a filter, it matches every query of that route that has at least these parts. */
export function keyOf(route: Route, {params, query}: KeyParts = {}): QueryKey {
    return [route.path, {...(params && {params}), ...(query && {query})}];
}

/** Pages have a shape of their own, and so a key of their own. `keyOf` matches it as a filter. */
export function pagedKeyOf(route: Route, parts?: KeyParts): QueryKey {
    return [...keyOf(route, parts), 'pages'];
}

export function isKeyOf(key: QueryKey, candidates: readonly Route[]): boolean {
    return candidates.some(route => route.path === key[0]);
}
