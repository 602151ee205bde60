import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../styles/theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
    icon: IconName;
    title: string;
    message?: string;
    action?: {label: string; onPress: () => void; busy?: boolean};
}

export function EmptyState({icon, title, message, action}: Props): ReactElement {
    return (
        <View style={styles.box}>
            <Icon name={icon} size={36} color={colors.muted} />
            <Text variant="title" centered style={styles.spaced}>
                {title}
            </Text>
            {message ? (
                <Text variant="subtitle" centered>
                    {message}
                </Text>
            ) : null}
            {action && (
                <Button
                    compact
                    title={action.label}
                    busy={action.busy}
                    onPress={action.onPress}
                    style={styles.action}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        gap: spacing.s,
        margin: spacing.m,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.xl,
        borderRadius: radius.box,
        backgroundColor: colors.section,
    },
    spaced: {marginTop: spacing.s},
    action: {marginTop: spacing.s, maxWidth: '100%'},
});
