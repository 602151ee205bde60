import {readFileSync} from 'node:fs';

export const PRIMARY = '#1a6fb5';

/** A solid FontAwesome 5 icon (CC BY 4.0) in black, on a canvas 100 wide with the given margin. */
export function glyph(name: string, margin: number): string {
    const source = readFileSync(require.resolve(`@fortawesome/fontawesome-free/svgs/solid/${name}.svg`), 'utf8');
    const size = 100 - 2 * margin;
    return source.replace('<svg ', `<svg x="${margin}" y="${margin}" width="${size}" height="${size}" `);
}

/** The app's mark, a key held like chopsticks over a rice bowl, centred and covering `share` of a canvas 100 wide. */
export function mark(color: string, share: number): string {
    return `<g transform="translate(50 50) scale(${share}) translate(-50 -50)" fill="${color}">
        <g transform="translate(24 25) rotate(-12)">
            <circle r="12.5" fill="none" stroke="${color}" stroke-width="8"/>
            <rect x="11" y="-4" width="58" height="8" rx="3"/>
            <rect x="44" width="7.5" height="16" rx="2.5"/>
            <rect x="57" width="7.5" height="20" rx="2.5"/>
        </g>
        <path d="M9 49h82a3 3 0 0 1 3 3c-1 17-11 30-26 36v4a3 3 0 0 1-3 3H35a3 3 0 0 1-3-3v-4C17 82 7 69 6 52a3 3 0 0 1 3-3z"/>
    </g>`;
}

/** The mark in white on a blue tile whose corners have the given radius, out of 100. */
export function tile(radius: number): string {
    return `<rect width="100" height="100" rx="${radius}" fill="${PRIMARY}"/>${mark('#ffffff', 0.64)}`;
}
