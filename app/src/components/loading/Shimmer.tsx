import type {ReactElement} from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import {colors} from '../../styles/theme';

/** The library reads plain Views with sizes from its children; it cannot see inside other components. */
export function Shimmer({children}: {children: ReactElement}): ReactElement {
    return (
        <SkeletonPlaceholder backgroundColor={colors.section} highlightColor={colors.white}>
            {children}
        </SkeletonPlaceholder>
    );
}
