import {type CatalogueItem, categoryLabels, type Language, placeName} from '@restaurant-discount/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {kindLooks, offerIcons} from '../../styles/kinds';
import {colors, radius, spacing} from '../../styles/theme';
import {formatNumber} from '../../utils/formats';
import {formatDistance} from '../../utils/listingWords';
import {Icon} from '../Icon';
import {Photo} from '../Photo';
import {Row} from '../Row';
import {Text} from '../Text';

export const rowPhotoSide = 84;

interface Props {
    item: CatalogueItem;
    language: Language;
    /** From the diner, when their position is known. */
    metres: number | undefined;
    /** Its offer is that of an earlier day. */
    offerIsPast: boolean;
    onPress: (item: CatalogueItem) => void;
}

export const RestaurantRow = memo(function ListedRestaurant(props: Props): ReactElement {
    const {item, language, metres, offerIsPast, onPress} = props;
    const {t} = useTranslation();
    const {bestOffer, ratingCount} = item;
    const look = kindLooks[item.category];
    const kinds = [...new Set([item.category, ...item.extraCategories])]
        .map(kind => categoryLabels[kind][language])
        .join(t('discover.listSeparator'));
    const stars = item.ratingAvg?.toFixed(1);
    const place = placeName(language, item.city, item.district);
    const distance = metres === undefined ? undefined : formatDistance(metres, item.approximate);
    const offer = bestOffer && (offerIsPast ? t('discover.pastOffer', {title: bestOffer.title}) : bestOffer.title);
    const offerInk = offerIsPast ? 'muted' : 'success';
    const rating = stars ? t('discover.rating', {stars, count: ratingCount}) : t('common.noRatings');

    return (
        <Row
            title={item.name}
            label={[item.name, rating, kinds, distance, place, offer].filter(Boolean).join('. ')}
            testID="restaurant-row"
            chevron={false}
            onPress={() => onPress(item)}
            left={<Photo url={item.photoUrl} icon={look.icon} style={[styles.photo, {backgroundColor: look.tint}]} />}>
            <Text variant="subtitle" numberOfLines={2}>
                {stars ? (
                    <>
                        <Icon name="star" size={12} color={colors.star} />{' '}
                        <Text variant="subtitle" color="text" bold>
                            {stars}
                        </Text>
                        {` (${formatNumber(ratingCount)})`}
                    </>
                ) : (
                    rating
                )}
                {` · ${kinds}`}
            </Text>
            <Text variant="subtitle" numberOfLines={2}>
                {distance && (
                    <Text variant="subtitle" color="text">
                        {distance}
                    </Text>
                )}
                {distance ? ` · ${place}` : place}
            </Text>
            {bestOffer && (
                <View style={styles.offer}>
                    <Icon name={offerIcons[bestOffer.kind]} size={12} color={colors[offerInk]} />
                    <Text variant="subtitle" color={offerInk} bold={!offerIsPast} numberOfLines={2}>
                        {offer}
                    </Text>
                </View>
            )}
        </Row>
    );
});

const styles = StyleSheet.create({
    photo: {alignSelf: 'flex-start', width: rowPhotoSide, height: rowPhotoSide, borderRadius: radius.box},
    offer: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + 2},
});
