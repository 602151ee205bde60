import {geoCentroid, geoContains, geoDistance} from 'd3-geo';
import type {Feature} from 'geojson';

type Position = [number, number];

/**
 * The village centre nearest to all the district's other village centres. Villages are small where people are many,
 * so this lands in the town, where the middle of the outline may be on a mountain or between two islands.
 */
export function populatedCentre(district: Feature, villages: Feature[]): Position {
    const points = villages.map(village => geoCentroid(village));
    const [best] = points
        .filter(point => geoContains(district, point))
        .map(point => ({point, spread: points.reduce((sum, other) => sum + geoDistance(point, other), 0)}))
        .sort((a, b) => a.spread - b.spread);
    if (!best) {
        throw new Error(`No village centre lies in ${JSON.stringify(district.properties)}`);
    }
    return best.point;
}
