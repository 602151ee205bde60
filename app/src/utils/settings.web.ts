import {version} from '../../package.json';
import type {settings as phoneSettings} from './settings';

export const settings: typeof phoneSettings = {
    apiUrl: window.location.origin,
    sentryDsn: '',
    googleMapsKey: '',
    version,
    build: 'preview',
};
