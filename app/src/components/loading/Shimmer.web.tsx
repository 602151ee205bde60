import type {ReactElement} from 'react';

/** A browser has no masked view, so the shapes stand still. */
export function Shimmer({children}: {children: ReactElement}): ReactElement {
    return children;
}
