import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';

import type {AccountScreens} from './props/account';
import type {AdminScreens} from './props/admin';
import type {DetailScreens} from './props/detail';
import type {DiscoverScreens} from './props/discover';
import type {OfferScreens} from './props/offers';
import type {ReviewScreens} from './props/reviews';
import type {TabName} from './tabs';

/** Each screen's name, which is its path under `screens/`, and its props. */
export type Screens = {Launch: object} & DiscoverScreens &
    DetailScreens &
    OfferScreens &
    ReviewScreens &
    AccountScreens &
    AdminScreens;

export type ScreenName = keyof Screens;
export type PropsOf<Name extends ScreenName> = Screens[Name];

/** A `modal` has a top bar with Cancel and a stack of its own. `fullScreen` and `sheet` draw everything themselves. */
export type Presentation = 'root' | 'push' | 'modal' | 'fullScreen' | 'sheet';

export interface Registration<Props> {
    opens: Presentation;
    title?: ParseKeys;
    load: () => ComponentType<Props>;
}

export type Registry<Area> = {[Name in keyof Area]: Registration<Area[Name]>};

/** One open screen. */
export interface Entry extends Registration<object> {
    key: string;
    name: ScreenName;
    props: object;
}

export interface Stack {
    key: string;
    entries: Entry[];
}

export interface TabStack extends Stack {
    key: TabName;
}

/** Everything that is open. */
export interface Layout {
    /** Set while the launch screen shows in place of the tabs. */
    launch: Entry | undefined;
    tabs: TabStack[];
    currentTab: TabName;
    modals: Stack[];
}

export type Command =
    | {type: 'rebuild'; layout: Layout}
    | {type: 'push'; stack: Stack; entry: Entry}
    | {type: 'pop'; entry: Entry}
    | {type: 'popToRoot' | 'present' | 'dismiss'; stack: Stack}
    | {type: 'selectTab'; index: number}
    | {type: 'labelTabs'; tabs: TabStack[]};

/** What shows the layout: the navigation library on a phone, plain elements in the browser preview. */
export interface Driver {
    start: (options: {
        names: string[];
        Frame: ComponentType<{entry: Entry}>;
        onLaunch: () => void;
        /** Cancel, a back button or Escape asks to leave a screen. */
        onLeave: (key: string) => void;
    }) => void;
    /** Follows a change that was just made to the layout. */
    perform: (command: Command) => Promise<void>;
}
