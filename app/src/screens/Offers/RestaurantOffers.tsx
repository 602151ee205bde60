import type {RestaurantDetail} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';

import {Row} from '../../components/Row';
import {useNavigator} from '../../navigation/hooks';

export default function RestaurantOffers({restaurant}: {restaurant: RestaurantDetail}): ReactElement {
    const navigator = useNavigator();
    return (
        <>
            {restaurant.offers.map(({id, title, terms}) => (
                <Row
                    key={id}
                    title={title}
                    subtitle={terms}
                    onPress={() => navigator.open('Offers/Unlock', {restaurantId: restaurant.id, offerId: id})}
                />
            ))}
        </>
    );
}
