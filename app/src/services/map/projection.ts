import type {Bounds, Camera, Point, Position, Size} from '../../definitions/geography';

export const zoomLimits = {min: 6, max: 18} as const;
export const taipeiCamera: Camera = {lat: 25.0443, lng: 121.5395, zoom: 12};
/** Taiwan with Kinmen, Matsu and Penghu. */
const taiwan: Bounds = [118, 21.7, 122.3, 26.5];

const radians = Math.PI / 180;

export function worldWidth(zoom: number): number {
    return 256 * 2 ** zoom;
}

/** Web Mercator, as both native maps use it. */
export function project({lat, lng}: Position, zoom: number): Point {
    const north = Math.log(Math.tan(Math.PI / 4 + (lat * radians) / 2)) / (2 * Math.PI);
    return {x: (0.5 + lng / 360) * worldWidth(zoom), y: (0.5 - north) * worldWidth(zoom)};
}

function unproject({x, y}: Point, zoom: number): Position {
    const north = (0.5 - y / worldWidth(zoom)) * 2 * Math.PI;
    return {lat: Math.atan(Math.sinh(north)) / radians, lng: (x / worldWidth(zoom) - 0.5) * 360};
}

export function toScreen(position: Position, camera: Camera, size: Size): Point {
    const [point, centre] = [project(position, camera.zoom), project(camera, camera.zoom)];
    return {x: point.x - centre.x + size.width / 2, y: point.y - centre.y + size.height / 2};
}

/** The position that lies some points right of and below another. */
function offsetFrom(position: Position, zoom: number, right: number, down: number): Position {
    const {x, y} = project(position, zoom);
    return unproject({x: x + right, y: y + down}, zoom);
}

/** What a camera sees, with a margin in points on every side. */
export function boundsOf(camera: Camera, size: Size, margin = 0): Bounds {
    const [right, down] = [size.width / 2 + margin, size.height / 2 + margin];
    const southWest = offsetFrom(camera, camera.zoom, -right, down);
    const northEast = offsetFrom(camera, camera.zoom, right, -down);
    return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function isWithin({lat, lng}: Position, [west, south, east, north]: Bounds): boolean {
    return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function isInTaiwan(position: Position): boolean {
    return isWithin(position, taiwan);
}

function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

/** A camera that cannot lose sight of Taiwan. */
function overTaiwan({lat, lng}: Position, zoom: number): Camera {
    return {lat: clamp(lat, taiwan[1], taiwan[3]), lng: clamp(lng, taiwan[0], taiwan[2]), zoom};
}

/** The camera after a finger has dragged the map. */
export function dragged(camera: Camera, by: Point): Camera {
    return overTaiwan(offsetFrom(camera, camera.zoom, -by.x, -by.y), camera.zoom);
}

/** The camera after zooming by some levels, with what lies at `focus` staying there. */
export function zoomed(camera: Camera, levels: number, size: Size, focus?: Point): Camera {
    const zoom = clamp(camera.zoom + levels, zoomLimits.min, zoomLimits.max);
    const [right, down] = focus ? [focus.x - size.width / 2, focus.y - size.height / 2] : [0, 0];
    return overTaiwan(offsetFrom(offsetFrom(camera, camera.zoom, right, down), zoom, -right, -down), zoom);
}

export function boundsAround(positions: readonly Position[]): Bounds {
    const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
    for (const {lat, lng} of positions) {
        bounds[0] = Math.min(bounds[0], lng);
        bounds[1] = Math.min(bounds[1], lat);
        bounds[2] = Math.max(bounds[2], lng);
        bounds[3] = Math.max(bounds[3], lat);
    }
    return bounds;
}

const fittingMargin = 56;

/** A camera that shows all of one or more positions. */
export function cameraAround(positions: readonly Position[], size: Size, closestZoom: number): Camera {
    const [west, south, east, north] = boundsAround(positions);
    const [from, to] = [project({lat: north, lng: west}, 0), project({lat: south, lng: east}, 0)];
    const room = (length: number): number => Math.max(1, length - 2 * fittingMargin);
    const scale = Math.min(room(size.width) / (to.x - from.x), room(size.height) / (to.y - from.y));
    const zoom = clamp(Math.log2(scale), zoomLimits.min, closestZoom);
    return {...unproject({x: (from.x + to.x) / 2, y: (from.y + to.y) / 2}, 0), zoom};
}
