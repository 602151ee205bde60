// Sets the screenshots that e2e/demo.test.ts takes side by side, as the README's pictures.
import path from 'node:path';

import {languages} from '@restaurant-discount/contract';
import sharp from 'sharp';

const root = path.join(__dirname, '..');
const screens = ['discover', 'detail', 'note', 'use', 'stamp'];

async function joinScreens(language: string): Promise<void> {
    const files = screens.map(screen => path.join(root, `e2e/screenshots/demo-${screen}.${language}.png`));
    const background = '#dddddd';
    const row = await sharp(files, {join: {across: files.length, shim: 32, background}})
        .png()
        .toBuffer();
    await sharp(row)
        .resize(2400)
        .extend({top: 20, bottom: 20, left: 20, right: 20, background})
        .webp({quality: 85})
        .toFile(path.join(root, `docs/screens.${language}.webp`));
}

void Promise.all(languages.map(joinScreens));
