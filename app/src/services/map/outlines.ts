import type {MultiPolygon, Polygon} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import type {Bounds, Camera, Position, Size} from '../../definitions/geography';
import {boundsAround, boundsOf, project, taipeiCamera, toScreen, worldWidth} from './projection';

interface Names {
    city: string;
    district?: string;
}

export interface Outline extends Names {
    /** An SVG path, to be placed by `outlineTransform`. */
    path: string;
    bounds: Bounds;
    /** Where its name is written. */
    middle: Position;
}

type Layer = 'counties' | 'towns';

/** Paths are measured from Taipei, since the native side keeps them in 32-bit floats. */
const origin = project(taipeiCamera, taipeiCamera.zoom);

function pathOf(ring: Position[]): string {
    const points = ring.map(position => {
        const {x, y} = project(position, taipeiCamera.zoom);
        return `${(x - origin.x).toFixed(1)} ${(y - origin.y).toFixed(1)}`;
    });
    return `M${points.join('L')}Z`;
}

function outlineOf(names: Names, shape: Polygon | MultiPolygon): Outline {
    const rings = (shape.type === 'Polygon' ? shape.coordinates : shape.coordinates.flat()).map(ring =>
        ring.map(([lng, lat]) => ({lat: lat!, lng: lng!})),
    );
    const [west, south, east, north] = boundsAround(rings.reduce((a, b) => (b.length > a.length ? b : a)));
    const middle = {lat: (south + north) / 2, lng: (west + east) / 2};
    return {...names, path: rings.map(pathOf).join(''), bounds: boundsAround(rings.flat()), middle};
}

const layers: Partial<Record<Layer, Outline[]>> = {};

function readLayer(layer: Layer): Outline[] {
    // Required here, so that a phone with a native map never evaluates it.
    const topology: Topology<
        Record<Layer, GeometryCollection<Names>>
    > = require('../../../assets/generated/districts.topo.json');
    return feature(topology, topology.objects[layer]).features.flatMap(({properties, geometry}) =>
        geometry?.type === 'Polygon' || geometry?.type === 'MultiPolygon' ? [outlineOf(properties, geometry)] : [],
    );
}

export function outlinesInView(layer: Layer, camera: Camera, size: Size): Outline[] {
    const [west, south, east, north] = boundsOf(camera, size);
    return (layers[layer] ??= readLayer(layer)).filter(
        ({bounds}) => bounds[0] <= east && bounds[2] >= west && bounds[1] <= north && bounds[3] >= south,
    );
}

/** Moves the paths under a camera: scale them, then shift them by x and y. */
export function outlineTransform(camera: Camera, size: Size): {x: number; y: number; scale: number} {
    return {...toScreen(taipeiCamera, camera, size), scale: worldWidth(camera.zoom) / worldWidth(taipeiCamera.zoom)};
}
