import NetInfo from '@react-native-community/netinfo';
import {routes} from '@restaurant-discount/contract';

import {settings} from './settings';

interface Network {
    connected: boolean;
    /** netinfo's own check of our server has failed. */
    doubtful: boolean;
}

export function watchNetwork(listener: (network: Network) => void): void {
    // Left alone, netinfo would ask Google.
    NetInfo.configure({
        reachabilityUrl: settings.apiUrl + routes.health.path,
        reachabilityMethod: 'GET',
        reachabilityTest: async response => response.status === 200,
        useNativeReachability: false,
    });
    NetInfo.addEventListener(state =>
        listener({connected: state.isConnected !== false, doubtful: state.isInternetReachable === false}),
    );
}
