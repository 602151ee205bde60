import {type Category, routes} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {carouselHeight, RestaurantHeader} from '../../components/detail/RestaurantHeader';
import {LoadedScreen} from '../../components/loading/LoadedScreen';
import {SkeletonRows} from '../../components/loading/SkeletonRows';
import type {PropsOf} from '../../navigation/definitions';
import {useNavigator, useTitle} from '../../navigation/hooks';
import {useRouteQuery} from '../../services/queries/hooks';
import {showOnlyKind} from '../../stores/filters';
import {useLanguage} from '../../stores/language';
import RestaurantOffers from '../Offers/RestaurantOffers';
import RestaurantReviews from '../Reviews/RestaurantReviews';
import {Actions} from './Detail/Actions';
import {Information} from './Detail/Information';

export default function DetailScreen({restaurantId, name}: PropsOf<'Restaurants/Detail'>): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const language = useLanguage();
    const source = useRouteQuery(routes.restaurant, {params: {id: restaurantId}});
    const operator = useRouteQuery(routes.operator).data;
    useTitle(source.data?.name ?? name);

    function showKind(kind: Category): void {
        showOnlyKind(kind);
        void navigator.switchTab('discover', {popToRoot: true});
    }

    return (
        <LoadedScreen source={source} skeleton={<SkeletonRows hero={carouselHeight} picture={0} count={5} />}>
            {restaurant => (
                <>
                    {restaurant.status === 'closed' && (
                        <Banner tone="warning" icon="store-slash" message={t('detail.closed')} />
                    )}
                    <RestaurantHeader
                        restaurant={restaurant}
                        language={language}
                        fictional={operator?.demo ?? false}
                        onPhoto={index => navigator.open('Photos/Gallery', {urls: restaurant.photoUrls, index})}
                        onKind={showKind}
                    />
                    <Actions restaurant={restaurant} />
                    <RestaurantOffers restaurant={restaurant} />
                    <Information restaurant={restaurant} />
                    <RestaurantReviews restaurant={restaurant} />
                </>
            )}
        </LoadedScreen>
    );
}
