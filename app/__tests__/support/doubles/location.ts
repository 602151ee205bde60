import {onNewPhone} from '../phone';

/** `position` is `{latitude, longitude}`, or undefined when the diner refuses. It may be a promise of either. */
export const location = {};
onNewPhone(() => Object.assign(location, {position: undefined, requests: 0}));

const mockLocation = location;

jest.mock('@react-native-community/geolocation', () => {
    async function getCurrentPosition(onPosition, onError) {
        mockLocation.requests += 1;
        const coords = await mockLocation.position;
        return coords ? onPosition?.({coords, timestamp: Date.now()}) : onError?.({code: 1, PERMISSION_DENIED: 1});
    }
    return {setRNConfiguration() {}, requestAuthorization: getCurrentPosition, getCurrentPosition};
});

jest.mock('react-native-maps', () => {
    const {createElement, useImperativeHandle} = require('react');
    function MapView({ref, ...props}) {
        useImperativeHandle(ref, () => ({animateToRegion: props.onRegionChangeComplete}));
        return createElement('MapView', props);
    }
    return {__esModule: true, default: MapView, Marker: 'Marker'};
});
