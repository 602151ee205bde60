import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing} from '../../styles/theme';
import {SearchBox} from '../SearchBox';

/** A search box that stays above a list. */
export function ListSearch(props: ComponentProps<typeof SearchBox>): ReactElement {
    return (
        <View style={[styles.bar, layout.divided]}>
            <SearchBox {...props} />
        </View>
    );
}

const styles = StyleSheet.create({bar: {paddingHorizontal: spacing.m, paddingVertical: spacing.s}});
