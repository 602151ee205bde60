import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {glyph} from './glyph';

const app = path.join(__dirname, '../../app');
const barIcons = {
    'tab-discover': 'utensils',
    'tab-map': 'map-marked-alt',
    'tab-offers': 'ticket-alt',
    'tab-profile': 'user',
    'tab-admin': 'user-cog',
    add: 'plus',
};

async function main(): Promise<void> {
    await mkdir(path.join(app, 'assets/icons'), {recursive: true});
    for (const [file, name] of Object.entries(barIcons)) {
        for (const scale of [1, 2, 3]) {
            const inset = name === 'plus' ? 2 : name === 'user' || name === 'utensils' ? 1 : 0;
            const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${24 * scale}" height="${24 * scale}" viewBox="0 0 24 24">${glyph(name, inset, inset, 24 - 2 * inset)}</svg>`;
            await sharp(Buffer.from(svg)).toFile(
                path.join(app, `assets/icons/${file}${scale > 1 ? `@${scale}x` : ''}.png`),
            );
        }
    }
}

void main();
