import type {RestaurantDetail} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SectionHeader} from '../../components/SectionHeader';

export default function RestaurantReviews({restaurant}: {restaurant: RestaurantDetail}): ReactElement {
    const {t} = useTranslation();
    return <SectionHeader title={t('reviews.all.title')} detail={String(restaurant.ratingCount)} />;
}
