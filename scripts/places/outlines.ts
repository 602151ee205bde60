import {feature} from 'topojson-client';
import {topology} from 'topojson-server';
import {presimplify, quantile, simplify} from 'topojson-simplify';
import type {Topology} from 'topojson-specification';

import {type AreaFacts, type Atlas, factsOf} from './sources';

type Layers = Partial<Record<'counties' | 'towns', (facts: AreaFacts) => Record<string, string>>>;

/** Redraws the atlas's layers with our own properties, a share of its points, and a grid of so many steps a side. */
export function redraw(atlas: Atlas, layers: Layers, pointsKept: number, gridSteps: number): Topology {
    const weighted = presimplify(atlas);
    const simplified = simplify(weighted, quantile(weighted, pointsKept));
    const collections = Object.entries(layers).map(([name, describe]) => {
        const layer = simplified.objects[name as keyof Layers];
        const features = layer.geometries.map(area => ({
            ...feature(simplified, area),
            properties: describe(factsOf(area)),
        }));
        return [name, {type: 'FeatureCollection', features}];
    });
    return topology(Object.fromEntries(collections), gridSteps);
}
