import {
    FontAwesome5,
    type FontAwesome5RegularIconName,
    type FontAwesome5SolidIconName,
} from '@react-native-vector-icons/fontawesome5/static';
import type {ReactElement} from 'react';

import {colors} from '../styles/theme';

export type IconName = FontAwesome5SolidIconName;

type Props = {size?: number; color?: string} & (
    {name: IconName; outline?: false} | {name: FontAwesome5RegularIconName; outline: boolean}
);

/** Decoration only: the control around it carries the label. */
export function Icon({size = 18, color = colors.text, ...glyph}: Props): ReactElement {
    return glyph.outline ? (
        <FontAwesome5 aria-hidden iconStyle="regular" name={glyph.name} size={size} color={color} />
    ) : (
        <FontAwesome5 aria-hidden iconStyle="solid" name={glyph.name} size={size} color={color} />
    );
}
