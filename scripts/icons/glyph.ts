import {readFileSync} from 'node:fs';

/** A solid FontAwesome 5 icon (CC BY 4.0), fitted into the given square of another drawing. */
export function glyph(name: string, x: number, y: number, size: number): string {
    const source = readFileSync(require.resolve(`@fortawesome/fontawesome-free/svgs/solid/${name}.svg`), 'utf8');
    return source.replace('<svg ', `<svg x="${x}" y="${y}" width="${size}" height="${size}" `);
}
