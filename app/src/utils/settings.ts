import Config from 'react-native-config';
import {getBuildNumber, getVersion} from 'react-native-device-info';

export const settings = {
    apiUrl: (Config.API_URL ?? '').replace(/\/+$/, ''),
    sentryDsn: Config.SENTRY_DSN ?? '',
    googleMapsKey: Config.GOOGLE_MAPS_API_KEY ?? '',
    version: getVersion(),
    build: getBuildNumber(),
};
