import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors} from '../styles/theme';
import {Icon} from './Icon';

/** Five stars, filled to the nearest half. */
export function Stars({value, size = 14}: {value: number; size?: number}): ReactElement {
    const {t} = useTranslation();
    const filled = Math.round(value * 2) / 2;
    return (
        <View accessible role="img" aria-label={t('common.stars', {stars: value})} style={styles.stars}>
            {[1, 2, 3, 4, 5].map(star =>
                star - filled === 0.5 ? (
                    <Icon key={star} name="star-half-alt" size={size} color={colors.star} />
                ) : (
                    <Icon key={star} name="star" outline={star > filled} size={size} color={colors.star} />
                ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({stars: {flexDirection: 'row', alignItems: 'center', gap: 2}});
