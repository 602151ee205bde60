import {useTranslation} from 'react-i18next';
import {create} from 'zustand';

import type {Entry} from './definitions';

export interface BarAction {
    label: string;
    /** Shows a plus in place of the label. */
    icon?: 'add';
    disabled?: boolean;
    onPress: () => void;
}

/** What a screen has set on its own top bar. */
export interface Bar {
    title?: string;
    action?: BarAction;
    /** Asked before Cancel or Back leaves the screen. */
    mayLeave?: () => boolean | Promise<boolean>;
    /** The modal's task is done, so there is nothing left to cancel. */
    finished?: boolean;
}

export function leaveLabel(finished: boolean | undefined): 'common.close' | 'common.cancel' {
    return finished ? 'common.close' : 'common.cancel';
}

const useBars = create<Record<string, Bar | undefined>>(() => ({}));

export function barOf(key: string): Bar {
    return useBars.getState()[key] ?? {};
}

export function changeBar(key: string, changes: Bar): void {
    useBars.setState(({[key]: before, ...others}) => {
        const bar = {...before, ...changes};
        return Object.values(bar).some(part => part !== undefined) ? {...others, [key]: bar} : others;
    }, true);
}

/** A screen's bar, with its title in the current language. */
export function useBar(entry: Entry): Bar & {title: string} {
    const {t} = useTranslation();
    const bar = useBars(bars => bars[entry.key]);
    return {...bar, title: bar?.title ?? (entry.title ? t(entry.title) : '')};
}
