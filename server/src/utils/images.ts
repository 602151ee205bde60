import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {type FileHandle, open, unlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {deserialize} from 'node:v8';

import {photoLimits, type PhotoSize} from '@restaurant-discount/contract';

import {Refusal} from './refusals';

/** The width and height are those of the large size. */
type EncodedPhoto = Record<PhotoSize, Buffer> & {width: number; height: number};

/** The longer side of each size, in pixels. A smaller picture is not enlarged. */
const sides: Record<PhotoSize, number> = {large: 1600, small: 640};

const secondsToEncode = 60;
const mostWaiting = 64;

/**
 * Reads the file that is its standard input, and writes out an `EncodedPhoto` or a refusal. sharp keeps no metadata
 * unless asked to.
 *
 * It runs as a process of its own. A progressive JPEG, an interlaced PNG or an AVIF is decoded whole, which at 50
 * megapixels takes more memory than the rest of the server; and a decoder that hangs or crashes fails one upload alone.
 */
const encoder = `
    const {fstatSync, readSync} = require('node:fs');
    const {serialize} = require('node:v8');
    const sharp = require(process.argv[1]);
    sharp.concurrency(1);
    sharp.block({operation: ['VipsForeignLoad']});
    sharp.unblock({operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map(format => 'VipsForeignLoad' + format)});

    const within = (image, side) => image.resize(side, side, {fit: 'inside', withoutEnlargement: true});

    async function encode(bytes) {
        // Some phones' cameras write JPEGs that draw a harmless warning.
        const upload = sharp(bytes, {autoOrient: true, failOn: 'error', limitInputPixels: false});
        const {width, height} = await upload.metadata();
        if (width * height > ${photoLimits.pixels}) {
            return {refusal: 'photo_too_large'};
        }
        const {data, info} = await within(upload, ${sides.large}).raw().toBuffer({resolveWithObject: true});
        const decoded = () => sharp(data, {raw: {width: info.width, height: info.height, channels: info.channels}});
        const large = await decoded().webp({effort: 2}).toBuffer();
        const small = await within(decoded(), ${sides.small}).webp().toBuffer();
        return {width: info.width, height: info.height, large, small};
    }

    const bytes = Buffer.alloc(fstatSync(0).size);
    readSync(0, bytes, {position: 0});
    encode(bytes)
        .catch(() => ({refusal: 'not_a_picture'}))
        .then(outcome => process.stdout.write(serialize(outcome)));
`;

async function runEncoder(upload: FileHandle): Promise<EncodedPhoto> {
    const child = spawn(process.execPath, ['-e', encoder, require.resolve('sharp')], {
        stdio: [upload.fd, 'pipe', 'pipe'],
        timeout: secondsToEncode * 1000,
        killSignal: 'SIGKILL',
    });
    const [[exitCode, signal], output, complaint] = await Promise.all([
        once(child, 'close'),
        buffer(child.stdout as Readable),
        buffer(child.stderr as Readable),
    ]);
    if (exitCode !== 0) {
        throw new Error(`The photo encoder ended with ${signal ?? exitCode}. ${complaint}`);
    }
    const outcome: EncodedPhoto | {refusal: 'photo_too_large' | 'not_a_picture'} = deserialize(output);
    if ('refusal' in outcome) {
        throw new Refusal(outcome.refusal);
    }
    return outcome;
}

let lastInLine: Promise<unknown> = Promise.resolve();
let waiting = 0;

/** One picture is decoded at a time, and the rest wait on disk, so memory does not grow with the uploads. */
function encodeInTurn(upload: FileHandle): Promise<EncodedPhoto> {
    if (waiting >= mostWaiting) {
        throw new Refusal('rate_limited', {retryAfterSeconds: 10});
    }
    waiting++;
    const turn = lastInLine.then(() => runEncoder(upload)).finally(() => waiting--);
    lastInLine = turn.catch(() => {});
    return turn;
}

/** Re-encodes an upload as WebP in two sizes: upright, in sRGB, and without its location or any other metadata. */
export async function reencodePhoto(bytes: AsyncIterable<Buffer>): Promise<EncodedPhoto> {
    const name = path.join(tmpdir(), `restaurant-discount-photo-${randomUUID()}`);
    const upload = await open(name, 'wx+', 0o600);
    try {
        // A file without a name goes when it is closed, so not even a crash leaves an original behind.
        await unlink(name);
        await writeFile(upload, bytes);
        if ((await upload.stat()).size > photoLimits.bytes) {
            throw new Refusal('photo_too_large');
        }
        return await encodeInTurn(upload);
    } finally {
        await upload.close();
    }
}
