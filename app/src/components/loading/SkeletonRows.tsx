import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../../styles/theme';
import {Shimmer} from './Shimmer';

interface Props {
    count?: number;
    /** The side of each row's picture; 0 for none. */
    picture?: number;
    /** The height of a full-width picture above the rows. */
    hero?: number;
}

export function SkeletonRows({count = 6, picture = 56, hero = 0}: Props): ReactElement {
    const {t} = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('common.loading')} testID="skeleton">
            <Shimmer>
                <View>
                    {hero > 0 ? <View style={{...styles.hero, height: hero}} /> : null}
                    {Array.from({length: count}, (_, index) => (
                        <View key={index} style={styles.row}>
                            {picture > 0 ? <View style={{...styles.picture, width: picture, height: picture}} /> : null}
                            <View style={styles.lines}>
                                <View style={styles.title} />
                                <View style={styles.subtitle} />
                            </View>
                        </View>
                    ))}
                </View>
            </Shimmer>
        </View>
    );
}

const shape = {borderRadius: radius.small, backgroundColor: colors.section};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.m, paddingVertical: 12, gap: 12},
    hero: {backgroundColor: colors.section},
    picture: shape,
    lines: {flex: 1, gap: 10},
    title: {...shape, width: '70%', height: 16},
    subtitle: {...shape, width: '45%', height: 12},
});
