import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {colors} from '../../styles/theme';

/** Pull to refresh. It spins for a pull alone, not for a reload that happens by itself. */
export function usePull(reload: (() => Promise<unknown>) | undefined): ReactElement<RefreshControlProps> | undefined {
    const [pulling, setPulling] = useState(false);
    async function pull(): Promise<void> {
        setPulling(true);
        await reload?.().finally(() => setPulling(false));
    }
    return reload && <RefreshControl refreshing={pulling} onRefresh={pull} colors={[colors.primary]} />;
}
