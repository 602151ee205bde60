import {execFile} from 'node:child_process';
import {createWriteStream} from 'node:fs';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';

import {photoLimits, type PhotoSize} from '@restaurant-discount/contract';

import {Refusal} from './refusals';

interface Dimensions {
    width: number;
    height: number;
}

export type EncodedPhoto = Record<PhotoSize, Buffer> & Dimensions;

/** The longer side of each size, in pixels. A smaller picture is not enlarged. */
const sides: Record<PhotoSize, number> = {large: 1600, small: 640};

const secondsToEncode = 60;
const mostWaiting = 64;

/**
 * Turns the file `upload` into `large` and `small`, and prints the outcome. sharp writes no metadata unless asked.
 *
 * It runs as a process of its own. A progressive JPEG, an interlaced PNG or an AVIF is decoded whole, which at 50
 * megapixels takes more memory than the rest of the server; and a decoder that hangs or crashes takes no diner with it.
 */
const encoder = `
    const {writeFileSync} = require('node:fs');
    const sharp = require(process.argv[1]);
    sharp.concurrency(1);
    sharp.block({operation: ['VipsForeignLoad']});
    sharp.unblock({operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map(format => 'VipsForeignLoad' + format)});

    const within = (image, side) => image.resize(side, side, {fit: 'inside', withoutEnlargement: true});

    async function encode() {
        // Some phones' cameras write JPEGs that draw a harmless warning.
        const upload = sharp('upload', {autoOrient: true, failOn: 'error', limitInputPixels: false});
        const {width, height} = await upload.metadata();
        if (width * height > ${photoLimits.pixels}) {
            return {refusal: 'photo_too_large'};
        }
        const {data, info} = await within(upload, ${sides.large}).raw().toBuffer({resolveWithObject: true});
        const decoded = () => sharp(data, {raw: {width: info.width, height: info.height, channels: info.channels}});
        const large = await decoded().webp({effort: 2}).toBuffer();
        const small = await within(decoded(), ${sides.small}).webp().toBuffer();
        return {width: info.width, height: info.height, files: {large, small}};
    }

    encode().catch(() => ({refusal: 'not_a_picture'})).then(({files = {}, ...outcome}) => {
        Object.entries(files).forEach(([name, bytes]) => writeFileSync(name, bytes));
        console.log(JSON.stringify(outcome));
    });
`;

async function runEncoder(folder: string): Promise<Dimensions> {
    const {stdout} = await promisify(execFile)(process.execPath, ['-e', encoder, require.resolve('sharp')], {
        cwd: folder,
        timeout: secondsToEncode * 1000,
        killSignal: 'SIGKILL',
    });
    const outcome: Dimensions | {refusal: 'photo_too_large' | 'not_a_picture'} = JSON.parse(stdout);
    if ('refusal' in outcome) {
        throw new Refusal(outcome.refusal);
    }
    return outcome;
}

let lastInLine: Promise<unknown> = Promise.resolve();
let waiting = 0;

/** One picture is decoded at a time, and the rest wait on disk, so memory does not grow with the uploads. */
function encodeInTurn(folder: string): Promise<Dimensions> {
    if (waiting >= mostWaiting) {
        throw new Refusal('rate_limited', {retryAfterSeconds: 10});
    }
    waiting++;
    const turn = lastInLine.then(() => runEncoder(folder)).finally(() => waiting--);
    lastInLine = turn.catch(() => {});
    return turn;
}

/** Re-encodes an upload as WebP in two sizes: upright, in sRGB, and without its location or any other metadata. */
export async function reencodePhoto(file: AsyncIterable<Buffer>): Promise<EncodedPhoto> {
    const folder = await mkdtemp(path.join(tmpdir(), 'restaurant-discount-photo-'));
    const inFolder = (name: PhotoSize | 'upload'): string => path.join(folder, name);
    try {
        await pipeline(file, createWriteStream(inFolder('upload')));
        if ((await stat(inFolder('upload'))).size > photoLimits.bytes) {
            throw new Refusal('photo_too_large');
        }
        const dimensions = await encodeInTurn(folder);
        return {...dimensions, large: await readFile(inFolder('large')), small: await readFile(inFolder('small'))};
    } finally {
        await rm(folder, {recursive: true, force: true});
    }
}
