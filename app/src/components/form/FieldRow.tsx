import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing} from '../../styles/theme';
import {Text} from '../Text';
import {useLargeText} from '../useLargeText';

interface Props {
    label: string;
    error?: string;
    hint?: string;
    /** `beside` for a field, `end` for a small control such as a switch, `below` for one that needs the width. */
    place?: 'beside' | 'end' | 'below';
    focused?: boolean;
    /** At the end of the label's line, such as a count. There the keyboard never covers it. */
    aside?: ReactNode;
    children: ReactNode;
}

/** The label on the left, the control on the right and the error underneath. With large text they stack. */
export function FieldRow({label, error, hint, place = 'beside', focused, aside, children}: Props): ReactElement {
    const largeText = useLargeText();
    const stacked = place === 'below' || (place === 'beside' && largeText);
    const labelStyle = place === 'end' ? layout.fill : styles.label;
    const note = error ?? hint;
    const title = (
        <Text color={error ? 'danger' : focused ? 'primary' : 'text'} style={!stacked && labelStyle}>
            {label}
        </Text>
    );
    return (
        <View style={[styles.row, layout.divided]}>
            <View style={stacked ? styles.stacked : [layout.line, styles.line]}>
                {aside ? (
                    <View style={[layout.wrap, styles.ends]}>
                        {title}
                        {aside}
                    </View>
                ) : (
                    title
                )}
                <View style={!stacked && place === 'beside' && layout.fill}>{children}</View>
            </View>
            {note ? (
                <Text
                    variant="subtitle"
                    color={error ? 'danger' : 'muted'}
                    role={error ? 'alert' : undefined}
                    style={styles.note}>
                    {note}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: spacing.m},
    line: {minHeight: 52, paddingVertical: spacing.xs},
    stacked: {paddingTop: 14, paddingBottom: spacing.s, gap: spacing.xs},
    ends: {justifyContent: 'space-between'},
    label: {width: 104},
    note: {paddingBottom: 10},
});
