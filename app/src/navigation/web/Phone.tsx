import {type ComponentType, type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBar} from '../bars';
import type {Entry} from '../definitions';
import {frontEntry, useLayout} from '../layout';
import {TabBar, TopBar} from './Bars';

interface Props {
    Frame: ComponentType<{entry: Entry}>;
    onLeave: (key: string) => void;
}

interface LayerProps extends Props {
    entry: Entry;
    inModal: boolean;
    /** It can be seen, if only behind a sheet. */
    visible: boolean;
}

/** One screen. A covered one stays mounted and laid out, so it keeps its state and its scroll position. */
function Layer({entry, inModal, visible, Frame, onLeave}: LayerProps): ReactNode {
    const {t} = useTranslation();
    const {title} = useBar(entry);
    const front = useLayout(layout => frontEntry(layout)?.key === entry.key);
    const element = useRef<HTMLDivElement>(null);
    const [seen, setSeen] = useState(visible);
    if (visible && !seen) {
        setSeen(true);
    }
    useEffect(() => {
        // Focus follows the screen, unless it is already there or on the tab that was just chosen.
        if (front && !element.current?.contains(document.activeElement) && !document.activeElement?.closest('nav')) {
            element.current?.focus({preventScroll: true});
        }
    }, [front]);

    const hasBar = entry.opens !== 'sheet' && entry.opens !== 'fullScreen' && entry.name !== 'Launch';
    return (
        <div
            ref={element}
            className={`layer ${entry.opens}`}
            data-covered={!visible || undefined}
            tabIndex={-1}
            inert={!front}
            aria-hidden={!front}
            aria-label={title || t('common.appName')}
            aria-modal={inModal || undefined}
            role={inModal ? 'dialog' : 'main'}
            data-screen={entry.name}
            data-front={front || undefined}>
            {hasBar && <TopBar entry={entry} onLeave={onLeave} />}
            <div className="content">{seen && <Frame entry={entry} />}</div>
        </div>
    );
}

export function Phone(props: Props): ReactElement {
    const {t, i18n} = useTranslation();
    const {launch, tabs, currentTab, modals} = useLayout();
    useEffect(() => {
        document.documentElement.lang = i18n.language;
        document.title = t('common.appName');
    }, [t, i18n.language]);

    const cover = modals.filter(modal => modal.entries[0]?.opens !== 'sheet').at(-1);
    const firstVisibleModal = cover ? modals.indexOf(cover) : 0;
    return (
        <div className="phone">
            <div className="stage">
                {launch && <Layer {...props} entry={launch} inModal={false} visible />}
                {tabs.flatMap(({key, entries}) =>
                    entries.map(entry => {
                        const visible = !cover && key === currentTab && entry === entries.at(-1);
                        return <Layer {...props} key={entry.key} entry={entry} inModal={false} visible={visible} />;
                    }),
                )}
            </div>
            {!launch && <TabBar covered={modals.length > 0} />}
            {modals.flatMap(({entries}, index) =>
                entries.map(entry => {
                    const visible = index >= firstVisibleModal && entry === entries.at(-1);
                    return <Layer {...props} key={entry.key} entry={entry} inModal visible={visible} />;
                }),
            )}
        </div>
    );
}
