import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {layout} from '../styles/theme';
import {usePull} from './loading/usePull';

interface Props {
    children: ReactNode;
    onPull?: () => Promise<unknown>;
}

/** A screen of rows that scrolls and stays clear of the home bar. */
export function ScrollScreen({children, onPull}: Props): ReactElement {
    const {bottom} = useSafeAreaInsets();
    const refreshControl = usePull(onPull);
    return (
        <ScrollView
            style={layout.screen}
            contentContainerStyle={{paddingBottom: bottom}}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}>
            {children}
        </ScrollView>
    );
}
