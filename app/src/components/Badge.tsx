import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radius} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const tones = {
    primary: {ground: 'primaryTint', ink: 'primary'},
    success: {ground: 'successTint', ink: 'success'},
    danger: {ground: 'dangerTint', ink: 'danger'},
    warning: {ground: 'warning', ink: 'onWarning'},
    neutral: {ground: 'section', ink: 'muted'},
} as const;

interface Props {
    title: string;
    tone?: keyof typeof tones;
    icon?: IconName;
}

export function Badge({title, tone = 'primary', icon}: Props): ReactElement {
    const {ground, ink} = tones[tone];
    return (
        <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
            {icon && <Icon name={icon} size={10} color={colors[ink]} />}
            <Text variant="caption" color={ink} bold>
                {title}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: 4,
        maxWidth: '100%',
        paddingHorizontal: 7,
        paddingVertical: 2,
        borderRadius: radius.small,
    },
});
