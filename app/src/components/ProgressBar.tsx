import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors, radius} from '../styles/theme';

interface Props {
    /** From 0 to 1. More shows as full. */
    share: number;
    label: string;
    color?: keyof typeof colors;
    style?: StyleProp<ViewStyle>;
}

export function ProgressBar({share, label, color = 'primary', style}: Props): ReactElement {
    const percent = Math.min(100, Math.max(0, share * 100 || 0));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={[styles.track, style]}>
            <View style={[styles.fill, {width: `${percent}%`, backgroundColor: colors[color]}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.section},
    fill: {height: '100%', borderRadius: radius.round},
});
