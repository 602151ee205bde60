import {once} from 'node:events';
import files from 'node:fs/promises';
import {request} from 'node:http';
import {setTimeout as pause} from 'node:timers/promises';

import {photoLimits} from '@restaurant-discount/contract';
import sharp from 'sharp';

import {crowd, getPhoto} from '../support/reviews';
import {testServer} from '../support/server';

const plainPicture = (width = 60, height = 40) => sharp({create: {width, height, channels: 3, background: 'red'}});

describe('uploading photos', () => {
    const server = testServer();
    let diner;

    beforeAll(async () => {
        [diner] = await crowd(server, 1);
    });

    it('returns a photo upright, in two sizes, without its GPS data or rotation tag', async () => {
        const blueHalf = {create: {width: 1000, height: 1000, channels: 3, background: 'blue'}};
        const sideways = await plainPicture(2000, 1000)
            .composite([{input: blueHalf, gravity: 'west'}])
            .withMetadata({orientation: 6})
            .withExifMerge({IFD0: {Make: 'Tattletale'}, IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '25/1 2/1 0/1'}})
            .jpeg()
            .toBuffer();
        expect(await sharp(sideways).metadata()).toMatchObject({orientation: 6, exif: expect.anything()});

        const {status, body} = await diner.upload(sideways);
        expect([status, body.width, body.height]).toEqual([201, 800, 1600]);
        for (const [size, height] of Object.entries({large: 1600, small: 640})) {
            const {bytes, headers} = await getPhoto(diner, body.url, {query: {size}});
            const {format, exif, xmp, iptc, orientation, ...stored} = await sharp(bytes).metadata();
            expect([headers['content-type'], format, stored.height]).toEqual(['image/webp', 'webp', height]);
            expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
            const [red, , blue] = await sharp(bytes)
                .extract({left: height / 2 - 1, top: 0, width: 1, height: 1})
                .raw()
                .toBuffer();
            expect(blue - red).toBeGreaterThan(200);
        }
    });

    it('takes each format, colour model and shape, several at once', async () => {
        const pictures = await Promise.all(
            [
                plainPicture().ensureAlpha(0.5).toColourspace('rgb16').png(),
                plainPicture().toColourspace('b-w').png(),
                plainPicture().toColourspace('cmyk').jpeg(),
                plainPicture().webp(),
                plainPicture().avif(),
                plainPicture(9000, 1).png(),
            ].map(picture => picture.toBuffer()),
        );
        const replies = await Promise.all(pictures.map(file => diner.upload(file)));
        expect(replies.map(({body}) => body.width)).toEqual([60, 60, 60, 60, 60, 1600]);
    });

    it('takes 10 MB and refuses a byte more', async () => {
        const jpeg = await plainPicture().jpeg().toBuffer();
        const padded = extra => diner.upload(Buffer.concat([jpeg], photoLimits.bytes + extra));
        expect((await padded(0)).status).toBe(201);
        expect((await padded(1)).body.error.code).toBe('photo_too_large');
        expect((await padded(5_000_000)).body.error.code).toBe('photo_too_large');
    });

    it('takes 50 megapixels and refuses a row more', async () => {
        const tall = async height =>
            diner.upload(await plainPicture(10_000, height).jpeg({optimiseCoding: false}).toBuffer());
        expect((await tall(5000)).status).toBe(201);
        expect((await tall(5001)).body.error.code).toBe('photo_too_large');
    });

    it.each([
        ['text', async () => Buffer.from('好吃')],
        ['an empty file', async () => Buffer.alloc(0)],
        ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
        ['half a JPEG', async () => (await plainPicture(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
    ])('says that %s is not a picture', async (_name, file) => {
        expect((await diner.upload(await file())).body.error.code).toBe('not_a_picture');
    });

    it.each([
        ['no body', {}],
        ['JSON', {body: {file: 'x'}}],
        ['a form without a boundary', {bytes: 'x', headers: {'content-type': 'multipart/form-data'}}],
        ...[
            ['an empty form', '--e--\r\n'],
            ['a form that breaks off', '--e\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nxx'],
        ].map(([name, bytes]) => [name, {bytes, headers: {'content-type': 'multipart/form-data; boundary=e'}}]),
    ])('asks for a file when sent %s', async (_name, input) => {
        expect((await diner.try('uploadPhoto', input)).body.error.fields).toEqual({file: 'required'});
    });

    it.each(['before', 'while'])('keeps no file when the sender hangs up %s it is read', async moment => {
        const opening = jest.spyOn(files, 'open');
        const opened = async () => {
            while (opening.mock.results.length === 0) {
                await pause(5);
            }
            return opening.mock.results[0].value;
        };
        const headers = {
            authorization: `Bearer ${diner.signedIn.accessToken}`,
            'content-type': 'multipart/form-data; boundary=e',
        };
        const upload = request(`${server.url}/photos`, {method: 'POST', headers}).on('error', () => {});
        const begin = async () => {
            upload.write('--e\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nxx');
            return (await once(server.app.server, 'request'))[1];
        };
        if (moment === 'before') {
            // The sender's sign-in cannot be checked while the one connection is held.
            await server.ctx.db.transaction(async () => {
                const closed = once(await begin(), 'close');
                upload.destroy();
                await closed;
            });
        } else {
            await begin();
            await opened();
            await pause(50);
            upload.destroy();
        }

        const file = await opened();
        while (file.fd >= 0) {
            await pause(5);
        }
        await expect(files.stat(opening.mock.calls[0][0])).rejects.toMatchObject({code: 'ENOENT'});
        opening.mockRestore();
    });
});
