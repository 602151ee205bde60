import {onNewPhone} from '../phone';

/**
 * `permission` is `undecided`, `granted` or `denied`, and `answer` is what the diner will say when asked.
 * `position` is `{latitude, longitude}`, or undefined when no fix comes. It may be a promise of either.
 */
export const location = {};
onNewPhone(() => Object.assign(location, {permission: 'undecided', answer: 'denied', position: undefined, prompts: 0}));

const mockLocation = location;

// As the library behaves on iOS: a read that skips the question times out while the permission is undecided.
jest.mock('@react-native-community/geolocation', () => {
    let skipsQuestion = false;
    async function getCurrentPosition(onPosition, onError) {
        if (mockLocation.permission === 'undecided' && !skipsQuestion) {
            mockLocation.prompts += 1;
            mockLocation.permission = mockLocation.answer;
        }
        const {permission} = mockLocation;
        const coords = await (permission === 'granted' && mockLocation.position);
        return coords
            ? onPosition({coords, timestamp: Date.now()})
            : onError({code: permission === 'denied' ? 1 : 3, PERMISSION_DENIED: 1});
    }
    return {setRNConfiguration: config => (skipsQuestion = config.skipPermissionRequests), getCurrentPosition};
});

// The map reports each region that it is sent to, and keeps the latest in `shownRegion`.
jest.mock('react-native-maps', () => {
    const {createElement, useEffect, useEffectEvent, useImperativeHandle, useState} = require('react');
    function MapView({ref, ...props}) {
        const [shownRegion, setShownRegion] = useState(props.initialRegion);
        const becomeReady = useEffectEvent(props.onMapReady);
        useEffect(() => becomeReady(), []);
        useImperativeHandle(ref, () => ({
            animateToRegion(region) {
                setShownRegion(region);
                props.onRegionChangeComplete(region);
            },
        }));
        return createElement('MapView', {...props, shownRegion});
    }
    return {__esModule: true, default: MapView, Marker: 'Marker'};
});
