import type {Reply, Route} from '@restaurant-discount/contract';
import {QueryClient} from '@tanstack/react-query';

import {keyOf, type KeyParts} from './keys';
import {isShared, persistQueries, restoreQuery, wipeMemberQueries} from './persistence';

// `always` makes a call fail at once when offline. By default it would wait, and a mutation would be replayed later.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {networkMode: 'always', retry: false, refetchOnReconnect: 'always', refetchOnMount: 'always'},
        mutations: {networkMode: 'always', retry: false, gcTime: 0},
    },
});

export function startQueries(): void {
    persistQueries(queryClient);
}

/** Reloads whatever is on screen of these routes. It resolves when that is done, and never rejects. */
export async function invalidate(...stale: Route[]): Promise<void> {
    await Promise.all(stale.map(route => queryClient.invalidateQueries({queryKey: keyOf(route)})));
}

/** Changes one cached reply, on screen and in storage. `change` gets undefined when there is none. */
export function updateCached<R extends Route>(
    route: R,
    parts: KeyParts,
    change: (known: Reply<R> | undefined) => Reply<R> | undefined,
): void {
    const queryKey = keyOf(route, parts);
    restoreQuery(queryClient, queryKey);
    queryClient.setQueryData<unknown>(queryKey, change(queryClient.getQueryData(queryKey)));
}

export function forgetMemberQueries(): void {
    wipeMemberQueries();
    void queryClient.resetQueries({predicate: query => !isShared(query.queryKey)});
}
