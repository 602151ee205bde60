import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {PRIMARY, glyph, mark, tile} from './artwork';

type Picture = {file: string; pixels: number; drawing: string; opaque?: boolean};

const APP = path.join(__dirname, '../../app');
const XCASSETS = 'ios/RestaurantDiscount/Images.xcassets';
const LAUNCH_POINTS = 120;
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Icons that fill their square get a margin, so that all look equally heavy. */
const barIcons = {
    'tab-discover': glyph('utensils', 4),
    'tab-map': glyph('map-marked-alt', 0),
    'tab-offers': glyph('ticket-alt', 0),
    'tab-profile': glyph('user', 4),
    'tab-admin': glyph('user-cog', 0),
    add: glyph('plus', 8),
};

function atEveryScale(name: string, points: number, drawing: string): Picture[] {
    return ['', '@2x', '@3x'].map((suffix, index) => ({
        file: `${name}${suffix}.png`,
        pixels: points * (index + 1),
        drawing,
    }));
}

function atEveryDensity(type: string, name: string, points: number, drawing: string): Picture[] {
    return Object.entries(DENSITIES).map(([density, scale]) => ({
        file: `android/app/src/main/res/${type}-${density}/${name}.png`,
        pixels: points * scale,
        drawing,
    }));
}

const launchMark = mark(PRIMARY, 1);

const pictures: Picture[] = [
    ...Object.entries(barIcons).flatMap(([name, drawing]) => atEveryScale(`assets/icons/${name}`, 24, drawing)),
    {file: 'assets/icons/favicon.png', pixels: 96, drawing: tile(22)},
    ...atEveryScale('assets/icons/mark', LAUNCH_POINTS, launchMark),
    ...atEveryScale(`${XCASSETS}/LaunchMark.imageset/mark`, LAUNCH_POINTS, launchMark),
    // The App Store refuses an icon that has an alpha channel.
    {file: `${XCASSETS}/AppIcon.appiconset/icon.png`, pixels: 1024, drawing: tile(0), opaque: true},
    ...atEveryDensity('drawable', 'launch_mark', LAUNCH_POINTS, launchMark),
    ...atEveryDensity('mipmap', 'ic_launcher', 48, tile(22)),
    // A launcher may crop all but a central circle, 66 of 108 points across.
    ...atEveryDensity('mipmap', 'ic_launcher_foreground', 108, mark('#ffffff', 0.44)),
];

async function render({file, pixels, drawing, opaque}: Picture): Promise<void> {
    const target = path.join(APP, file);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
    const image = sharp(Buffer.from(svg));
    await mkdir(path.dirname(target), {recursive: true});
    await (opaque ? image.removeAlpha() : image).png({compressionLevel: 9}).toFile(target);
}

void Promise.all(pictures.map(render)).then(() => console.log(`Drew ${pictures.length} pictures.`));
