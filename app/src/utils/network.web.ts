import type {watchNetwork as watchPhoneNetwork} from './network';

/** In Chromium netinfo listens to a different event, and misses going offline. */
export const watchNetwork: typeof watchPhoneNetwork = listener => {
    const report = (): void => listener({connected: navigator.onLine, doubtful: false});
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
};
