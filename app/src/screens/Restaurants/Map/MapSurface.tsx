import {Platform} from 'react-native';

import {settings} from '../../../utils/settings';
import {DrawnMap} from './DrawnMap';
import {NativeMap} from './NativeMap';

/** Android's map crashes when it is mounted without a Google Maps key. */
export const MapSurface = Platform.OS === 'android' && !settings.googleMapsKey ? DrawnMap : NativeMap;
