import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, layout, spacing} from '../styles/theme';
import {Text} from './Text';

/** With no title, it is a grey gap between groups of rows. */
export function SectionHeader({title, detail}: {title?: string; detail?: string}): ReactElement {
    return (
        <View style={[layout.wrap, styles.header]}>
            {title ? (
                <Text header bold>
                    {title}
                </Text>
            ) : null}
            {detail ? <Text variant="subtitle">{detail}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        justifyContent: 'space-between',
        rowGap: 0,
        paddingHorizontal: spacing.m,
        paddingVertical: spacing.s,
        backgroundColor: colors.section,
    },
});
