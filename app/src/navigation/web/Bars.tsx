import {FontAwesome5} from '@react-native-vector-icons/fontawesome5/static';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {colors} from '../../styles/theme';
import {leaveLabel, useBar} from '../bars';
import type {Entry} from '../definitions';
import {setEntries, useLayout} from '../layout';
import {tabLabel, tabs as tabDetails} from '../tabs';

function BarIcon({name}: {name: 'chevron-left' | 'plus'}): ReactElement {
    return <FontAwesome5 aria-hidden iconStyle="solid" name={name} size={20} color={colors.primary} />;
}

export function TopBar({entry, onLeave}: {entry: Entry; onLeave: (key: string) => void}): ReactElement {
    const {t} = useTranslation();
    const {title, action, finished} = useBar(entry);
    const label = t(entry.opens === 'modal' ? leaveLabel(finished) : 'common.back');
    return (
        <div className="top-bar">
            {entry.opens !== 'root' && (
                <button className="leave" aria-label={label} onClick={() => onLeave(entry.key)}>
                    {entry.opens === 'modal' ? label : <BarIcon name="chevron-left" />}
                </button>
            )}
            <h1>{title || t('common.appName')}</h1>
            {action && (
                <button
                    className="action"
                    aria-label={action.label}
                    disabled={action.disabled}
                    onClick={action.onPress}>
                    {action.icon ? <BarIcon name="plus" /> : action.label}
                </button>
            )}
        </div>
    );
}

export function TabBar({covered}: {covered: boolean}): ReactElement {
    const {t} = useTranslation();
    const {tabs, currentTab} = useLayout();
    return (
        <nav className="tab-bar" aria-label={t('common.tabs.label')} inert={covered} aria-hidden={covered}>
            {tabs.map(({key, entries}) => {
                const selected = key === currentTab;
                // As on a phone, tapping the selected tab returns to its first screen.
                const choose = (): void =>
                    selected ? setEntries(key, entries.slice(0, 1)) : useLayout.setState({currentTab: key});
                return (
                    <button
                        key={key}
                        aria-current={selected ? 'page' : undefined}
                        data-testid={`tab-${key}`}
                        onClick={choose}>
                        <Image
                            aria-hidden
                            source={tabDetails[key].icon}
                            tintColor={selected ? colors.primary : colors.black}
                            style={styles.icon}
                        />
                        {tabLabel(key)}
                    </button>
                );
            })}
        </nav>
    );
}

const styles = StyleSheet.create({icon: {width: 24, height: 24}});
