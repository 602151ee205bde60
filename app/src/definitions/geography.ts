export interface Position {
    lat: number;
    lng: number;
}

/** What a map looks at. At zoom 0 the world is 256 points wide, and each level doubles that. */
export interface Camera extends Position {
    zoom: number;
}

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** `unasked`: there is no permission, and none was asked for this time. `unavailable`: no fix came in time. */
export type NoPosition = 'unasked' | 'denied' | 'unavailable';
