import type {Page, Reply, Route} from '@restaurant-discount/contract';
import type {InfiniteData} from '@tanstack/react-query';

import {queryClient} from './client';
import {type ItemOf, keyOf} from './keys';
import {restoreRoute, unstore} from './persistence';

/** Returns the thing changed, or undefined to drop it. */
export type Revision<Thing> = (known: Thing) => Thing | undefined;

function reviseAll<Data>(route: Route, revise: Revision<Data>): void {
    restoreRoute(queryClient, route);
    for (const query of queryClient.getQueryCache().findAll({queryKey: keyOf(route)})) {
        const {data, dataUpdatedAt} = query.state;
        const revised = data === undefined ? undefined : revise(data as Data);
        if (revised !== undefined) {
            query.setData(revised, {updatedAt: dataUpdatedAt, manual: true});
        } else if (data !== undefined) {
            unstore(query);
            query.reset();
        }
    }
}

/** Changes every cached reply of a route, also those that are only in storage. Each keeps its age. */
export function reviseReplies<R extends Route>(route: R, revise: Revision<Reply<R>>): void {
    reviseAll(route, revise);
}

/** The same for each item of a list that comes in pages. */
export function reviseItems<R extends Route>(route: R, revise: Revision<ItemOf<R>>): void {
    reviseAll<InfiniteData<Page<ItemOf<R>>>>(route, known => ({
        ...known,
        pages: known.pages.map(page => ({...page, items: page.items.flatMap(item => revise(item) ?? [])})),
    }));
}
