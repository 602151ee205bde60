import type {Dispatch, SetStateAction} from 'react';

import type {Camera, Position, Size} from '../../../definitions/geography';
import type {Pin} from '../../../services/map/clusters';

/** What the native map and the drawn one both take. */
export interface SurfaceProps {
    camera: Camera;
    size: Size;
    pins: Pin[];
    /** The diner's, when it is known. */
    position: Position | undefined;
    labelOf: (pin: Pin) => string;
    onMove: Dispatch<SetStateAction<Camera>>;
    onPin: (pin: Pin) => void;
}
