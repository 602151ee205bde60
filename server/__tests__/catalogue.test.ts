import {gunzipSync} from 'node:zlib';

import {addDays, taipeiDay} from '@restaurant-discount/contract';

import {describeOnPostgres, engines} from './support/postgres';
import {testServer} from './support/server';

const listed = async (server, {id}) => (await server.guest.call('catalogue')).items.find(item => item.id === id);

describe.each(engines)('the catalogue on %s', engine => {
    const server = testServer({engine});
    afterEach(() => server.setClock(null));

    it("lists names in Taiwan's order, by strokes", async () => {
        for (const name of ['鼎旺麻辣鍋', '大來小館', '一品軒', '阿明火鍋']) {
            await server.restaurant({name});
        }
        const names = async () => (await server.guest.call('catalogue')).items.map(item => item.name);
        expect(await names()).toEqual(['一品軒', '大來小館', '阿明火鍋', '鼎旺麻辣鍋']);

        const [first] = (await server.guest.call('catalogue')).items;
        await (await server.admin()).call('editRestaurant', {id: first.id, body: {name: '龍都酒樓'}});
        expect(await names()).toEqual(['大來小館', '阿明火鍋', '鼎旺麻辣鍋', '龍都酒樓']);
    });

    it('sends the same list compressed or not, and a 304 while it is unchanged', async () => {
        const restaurant = await server.restaurant();
        const offer = await server.offer(restaurant, {stockRemaining: 5});
        const plain = await server.guest.try('catalogue');
        const packed = await server.guest.try('catalogue', {headers: {'accept-encoding': 'gzip, br'}});
        expect(gunzipSync(packed.bytes).equals(plain.bytes)).toBe(true);

        const headers = {'if-none-match': packed.headers.etag};
        await (await server.member()).call('unlock', {id: offer.id});
        const unchanged = await server.guest.try('catalogue', {headers});
        expect([unchanged.status, unchanged.bytes.length]).toEqual([304, 0]);

        await server.restaurant();
        expect((await server.guest.try('catalogue', {headers})).status).toBe(200);
    });

    it('picks the best offer by rank, keys, kind and end, never by its title', async () => {
        const restaurant = await server.restaurant();
        const soon = addDays(taipeiDay(await server.now()), 2);
        const eachBetter = [
            {title: '1折', keyCost: 2},
            {title: '招待小菜', kind: 'free_item'},
            {title: '95折'},
            {title: '98折', validTo: soon},
            {title: '第二名', keyCost: 3, rank: 2},
            {title: '第一名', keyCost: 3, rank: 1},
        ];
        for (const fields of eachBetter) {
            await server.offer(restaurant, fields);
            expect((await listed(server, restaurant)).bestOffer.title).toBe(fields.title);
        }
        expect((await listed(server, restaurant)).offerKinds).toEqual(['discount', 'free_item']);
    });

    it('shows no offer at a restaurant that has no PIN', async () => {
        const restaurant = await server.restaurant({pin: undefined});
        await server.offer(restaurant);
        expect((await listed(server, restaurant)).bestOffer).toBeNull();
        await (await server.admin()).call('editRestaurant', {id: restaurant.id, body: {pin: '1234'}});
        expect((await listed(server, restaurant)).bestOffer).not.toBeNull();
    });

    it('turns over at midnight in Taipei', async () => {
        const restaurant = await server.restaurant();
        const today = taipeiDay(await server.now());
        await server.offer(restaurant, {title: '今天', validTo: today});
        await server.offer(restaurant, {title: '明天', validFrom: addDays(today, 1)});
        await server.setClock(`${today}T15:59:59Z`);
        expect((await listed(server, restaurant)).bestOffer.title).toBe('今天');
        await server.advanceClock(1);
        expect((await listed(server, restaurant)).bestOffer.title).toBe('明天');
    });

    it('shows each writer their change while others write and read', async () => {
        const admin = await server.admin();
        const renameAndRead = async () => {
            const {id} = await server.restaurant({pin: undefined});
            for (let turn = 0; turn < 5; turn++) {
                await admin.call('editRestaurant', {id, body: {name: `第${turn}版`}});
                expect((await listed(server, {id})).name).toBe(`第${turn}版`);
            }
        };
        await Promise.all(Array.from({length: 8}, renameAndRead));
    });
});

describeOnPostgres("another instance's catalogue", () => {
    const server = testServer({engine: 'postgres'});

    it('shows a sell-out, a rating, a close and a reopening on the next read', async () => {
        const other = await server.spawnInstance();
        const [admin, diner, restaurant] = [await server.admin(), await server.member(), await server.restaurant()];
        const {id} = restaurant;
        const offer = await server.offer(restaurant, {stockRemaining: 1});
        expect((await listed(other, restaurant)).bestOffer.id).toBe(offer.id);

        await diner.call('unlock', {id: offer.id});
        expect((await listed(other, restaurant)).bestOffer).toBeNull();

        await diner.call('writeReview', {id, body: {stars: 4, text: '湯頭很好喝，下次還會再來。'}});
        expect(await listed(other, restaurant)).toMatchObject({ratingAvg: 4, ratingCount: 1});

        await admin.call('closeRestaurant', {id});
        expect(await listed(other, restaurant)).toBeUndefined();

        await admin.call('reopenRestaurant', {id});
        expect((await listed(other, restaurant)).bestOffer.id).toBe(offer.id);
        const etags = await Promise.all(
            [server, other].map(async ({guest}) => (await guest.try('catalogue')).headers.etag),
        );
        expect(etags[0]).toBe(etags[1]);
    });
});
