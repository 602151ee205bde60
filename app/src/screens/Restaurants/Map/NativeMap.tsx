import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, type Region} from 'react-native-maps';

import {PinMark} from '../../../components/restaurants/PinMark';
import type {Camera, Size} from '../../../definitions/geography';
import type {Pin} from '../../../services/map/clusters';
import {boundsOf, worldWidth} from '../../../services/map/projection';
import type {SurfaceProps} from './surface';

const middle = {x: 0.5, y: 0.5};

function regionOf(camera: Camera, size: Size): Region {
    const [west, south, east, north] = boundsOf(camera, size);
    return {latitude: camera.lat, longitude: camera.lng, latitudeDelta: north - south, longitudeDelta: east - west};
}

function cameraOf({latitude, longitude, longitudeDelta}: Region, size: Size): Camera {
    return {lat: latitude, lng: longitude, zoom: Math.log2((360 / longitudeDelta) * (size.width / worldWidth(0)))};
}

function NativePin({pin, label, onPress}: {pin: Pin; label: string; onPress: () => void}): ReactElement {
    // Android copies a marker's view into a bitmap on every frame for as long as it is tracked.
    const [isNew, setIsNew] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsNew(false), 500);
        return () => clearTimeout(timer);
    }, []);
    return (
        <Marker
            accessible
            role="button"
            aria-label={label}
            coordinate={{latitude: pin.lat, longitude: pin.lng}}
            anchor={middle}
            tracksViewChanges={isNew}
            onPress={onPress}>
            {/* A marker takes its size from its first native child, and React Native drops a view that only lays out. */}
            <View collapsable={false}>
                <PinMark count={pin.count} kind={pin.only?.category} />
            </View>
        </Marker>
    );
}

/**
 * Keeps the pins that stay in their order, and puts new ones last. On Android the library lets a marker that is
 * inserted among others overwrite one of them, which then can never be removed.
 */
function useOldestFirst(pins: Pin[]): Pin[] {
    const [last, setLast] = useState({pins, ordered: pins});
    if (last.pins !== pins) {
        const places = new Map(last.ordered.map(({key}, place) => [key, place]));
        const placeOf = ({key}: Pin): number => places.get(key) ?? places.size;
        setLast({pins, ordered: [...pins].sort((one, other) => placeOf(one) - placeOf(other))});
    }
    return last.ordered;
}

export function NativeMap({camera, size, pins, position, labelOf, onMove, onPin}: SurfaceProps): ReactElement {
    const markers = useOldestFirst(pins);
    const map = useRef<MapView>(null);
    const [initialRegion] = useState(() => regionOf(camera, size));
    const [ready, setReady] = useState(false);
    const reported = useRef<Camera>(undefined);

    // The map moves itself under a finger. It is only sent to a camera that came from elsewhere.
    const follow = useEffectEvent(() => map.current?.animateToRegion(regionOf(camera, size), 300));
    useEffect(() => {
        if (ready && camera !== reported.current) {
            follow();
        }
    }, [ready, camera]);

    function report(region: Region): void {
        if (ready && region.longitudeDelta > 0) {
            reported.current = cameraOf(region, size);
            onMove(reported.current);
        }
    }

    return (
        <MapView
            ref={map}
            testID="native-map"
            style={StyleSheet.absoluteFill}
            initialRegion={initialRegion}
            onMapReady={() => setReady(true)}
            onRegionChangeComplete={report}
            // On iOS this would ask for permission by itself, so it waits for ours.
            showsUserLocation={position !== undefined}
            showsMyLocationButton={false}
            showsPointsOfInterests={false}
            moveOnMarkerPress={false}
            toolbarEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            userInterfaceStyle="light">
            {markers.map(pin => (
                <NativePin key={pin.key} pin={pin} label={labelOf(pin)} onPress={() => onPin(pin)} />
            ))}
        </MapView>
    );
}
