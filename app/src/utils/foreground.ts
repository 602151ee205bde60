import {AppState} from 'react-native';

/** Tells when the app comes to the front or leaves it. Returns a way to stop. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
}
