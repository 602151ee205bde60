import regularFont from '@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Regular.ttf';
import solidFont from '@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

import {colors} from '../styles/theme';
import type {Driver} from './definitions';
import {frontEntry, useLayout} from './layout';
import {Phone} from './web/Phone';

const iconFonts = {'FontAwesome5Free-Solid': solidFont, 'FontAwesome5Free-Regular': regularFont};

function dressPage(): void {
    Object.entries(colors).forEach(([name, color]) => document.documentElement.style.setProperty(`--${name}`, color));
    for (const [family, url] of Object.entries(iconFonts)) {
        document.fonts.add(new FontFace(family, `url("${url}")`, {display: 'block'}));
    }
}

/** The browser's Back and the Escape key leave the screen in front, as Android's back button does. */
function followBack(onLeave: (key: string) => void): void {
    const leavable = (): string | undefined => {
        const entry = frontEntry(useLayout.getState());
        return entry?.opens === 'root' ? undefined : entry?.key;
    };
    const holdHistory = (): void => {
        if (leavable() && window.history.state !== 'held') {
            window.history.pushState('held', '');
        }
    };
    useLayout.subscribe(holdHistory);
    window.addEventListener('popstate', () => {
        holdHistory();
        onLeave(leavable() ?? '');
    });
    window.addEventListener('keyup', ({key}) => {
        if (key === 'Escape' && !alertWasOpen) {
            onLeave(leavable() ?? '');
        }
    });
    // An alert closes on the key's way down, and that press must not also leave the screen.
    let alertWasOpen = false;
    window.addEventListener('keydown', () => (alertWasOpen = document.querySelector('dialog[open]') !== null), true);
}

export const driver: Driver = {
    start({Frame, onLaunch, onLeave}) {
        dressPage();
        followBack(onLeave);
        onLaunch();
        createRoot(document.getElementById('root') as HTMLElement).render(createElement(Phone, {Frame, onLeave}));
    },
    // The page is drawn from the layout itself.
    perform: async () => {},
};
