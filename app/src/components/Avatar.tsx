import type {ReactElement} from 'react';
import {View} from 'react-native';

import {colors, layout, radius} from '../styles/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const grounds = [colors.primary, colors.info, colors.success, colors.onWarning];

/** Two initials for a name in Latin letters; otherwise its first letter or character. */
function initialsOf(name: string): string {
    const firsts = name.split(/\s+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
    const pair = firsts.slice(0, 2).join('');
    return (/^[a-zÀ-ž]+$/i.test(pair) ? pair : (firsts[0] ?? '')).toUpperCase();
}

export function Avatar({name, size = 40}: {name: string; size?: number}): ReactElement {
    const initials = initialsOf(name);
    const backgroundColor = grounds[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % grounds.length];
    return (
        <View
            aria-hidden
            style={[layout.centered, {width: size, height: size, borderRadius: radius.round, backgroundColor}]}>
            {initials ? (
                <Text variant="title" color="white" allowFontScaling={false} style={{fontSize: size * 0.4}}>
                    {initials}
                </Text>
            ) : (
                <Icon name="user" size={size * 0.4} color={colors.white} />
            )}
        </View>
    );
}
