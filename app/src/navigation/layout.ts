import {create} from 'zustand';

import type {Entry, Layout, Stack} from './definitions';

/** What is open. The navigation library cannot be asked, and the tabs can only change by building them anew. */
export const useLayout = create<Layout>(() => ({launch: undefined, tabs: [], currentTab: 'discover', modals: []}));

export function frontStack({modals, tabs, currentTab}: Layout): Stack | undefined {
    return modals.at(-1) ?? tabs.find(tab => tab.key === currentTab);
}

export function frontEntry(layout: Layout): Entry | undefined {
    return layout.launch ?? frontStack(layout)?.entries.at(-1);
}

export function stackOf(key: string, {tabs, modals}: Layout = useLayout.getState()): Stack | undefined {
    return [...tabs, ...modals].find(stack => stack.entries.some(entry => entry.key === key));
}

/** Sets a stack's screens. A modal that has none left is gone. */
export function setEntries(stackKey: string, entries: Entry[]): void {
    const changed = <Kind extends Stack>(stack: Kind): Kind => (stack.key === stackKey ? {...stack, entries} : stack);
    useLayout.setState(({tabs, modals}) => ({
        tabs: tabs.map(changed),
        modals: modals.map(changed).filter(modal => modal.entries.length > 0),
    }));
}

/** Takes a screen out of the layout. A tab's first screen stays. */
export function removeEntry(key: string): void {
    const stack = stackOf(key);
    const isTabRoot = useLayout.getState().tabs.some(tab => tab.entries[0]?.key === key);
    if (stack && !isTabRoot) {
        setEntries(
            stack.key,
            stack.entries.filter(entry => entry.key !== key),
        );
    }
}
