import {useWindowDimensions} from 'react-native';

/** The phone's text is set so large that what usually shares a line should stack. */
export function useLargeText(): boolean {
    return useWindowDimensions().fontScale > 1.3;
}
