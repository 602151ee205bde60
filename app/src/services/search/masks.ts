/* eslint-disable no-bitwise -- a set of kinds is a bit mask, which keeps a pass over every restaurant short */

/** A set of values as one bit for each position in `all`. */
export function maskOf<Value>(all: readonly Value[], values: readonly Value[]): number {
    let mask = 0;
    for (let at = 0; at < values.length; at++) {
        const position = all.indexOf(values[at]!);
        mask |= position < 0 ? 0 : 1 << position;
    }
    return mask;
}

/** For each mask over `all`, whether it holds one of the `wanted` values. */
export function masksHolding<Value>(all: readonly Value[], wanted: readonly Value[]): boolean[] {
    const wantedMask = maskOf(all, wanted);
    return Array.from({length: 1 << all.length}, (_, mask) => (mask & wantedMask) !== 0);
}
