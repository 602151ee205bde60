import Geolocation from '@react-native-community/geolocation';

import type {NoPosition, Position} from '../definitions/geography';

/** A street-level fix is enough to order restaurants, and it comes sooner indoors than GPS does. */
const options = {enableHighAccuracy: false, timeout: 20_000, maximumAge: 60_000};

export function readPosition(): Promise<Position | NoPosition> {
    return new Promise(resolve =>
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
            error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
            options,
        ),
    );
}
