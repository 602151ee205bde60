import {addDays} from '@restaurant-discount/contract';

import {engines} from '../support/postgres';
import {
    asAdmin,
    editOffer,
    enterPin,
    giveKeys,
    miss,
    redeem,
    start,
    table,
    tableInUse,
    unlock,
} from '../support/redeeming';
import {testServer} from '../support/server';

async function everyPage(client, name, query = {}) {
    const pages = [await client.call(name, {query})];
    while (pages.at(-1).next) {
        pages.push(await client.call(name, {query: {...query, after: pages.at(-1).next}}));
    }
    return pages.flatMap(page => page.items);
}

const ids = rows => rows.map(row => row.id);

describe.each(engines)('history on %s', engine => {
    const server = testServer({engine});
    const listed = async (diner, segment) => ids(await everyPage(diner, 'myRedemptions', {segment}));

    beforeEach(() => server.setClock('2027-03-10T11:00:00Z'));

    it('sorts each segment as My Offers shows it', async () => {
        const {restaurant, diner} = await table(server);
        await giveKeys(server, diner, 4);
        const hold = async validTo => unlock(diner, await server.offer(restaurant, {validTo}));
        const [voided, lapsed] = [await hold('2027-04-30'), await hold('2027-03-10')];
        const [usedLast, usedFirst] = [await hold('2027-04-30'), await hold('2027-04-30')];
        const [later, inUse, sooner] = [await hold('2027-03-20'), await hold('2027-04-30'), await hold('2027-03-12')];
        await enterPin(diner, await start(diner, usedFirst));
        await server.setClock('2027-03-11T11:00:00Z');
        await enterPin(diner, await start(diner, usedLast));
        await editOffer(server, {id: voided.offerId}, {active: false});
        await start(diner, inUse);

        expect(await listed(diner, 'unlocked')).toEqual(ids([inUse, sooner, later]));
        expect(await listed(diner, 'used')).toEqual(ids([usedLast, usedFirst]));
        expect(await listed(diner, 'expired')).toEqual(ids([voided, lapsed]));
        expect(await listed(diner)).toEqual(ids([sooner, inUse, later, usedFirst, usedLast, lapsed, voided]));
        await server.advanceClock(600);
        expect(await listed(diner, 'unlocked')).toEqual(ids([sooner, later, inUse]));
    });

    it('pages every list with no row lost or repeated, though times tie', async () => {
        const {restaurant, diner} = await table(server);
        await giveKeys(server, diner, 20);
        const held = [];
        for (let index = 0; index < 23; index++) {
            held.push(await unlock(diner, await server.offer(restaurant, {validTo: addDays('2027-03-20', index % 2)})));
        }
        expect((await diner.call('myRedemptions')).items).toHaveLength(20);
        expect(await listed(diner)).toEqual(ids(held).reverse());
        expect(await listed(diner, 'unlocked')).toEqual(
            ids(held.toSorted((a, b) => a.validTo.localeCompare(b.validTo))),
        );
        await asAdmin(server, 'closeRestaurant', restaurant);
        expect(await listed(diner, 'expired')).toEqual(ids(held).reverse());
        expect(new Set(ids(await everyPage(diner, 'myKeys'))).size).toBe(2 + 23 * 2);
    });

    it('refuses a cursor that it did not make', async () => {
        const admin = await server.admin();
        for (const cursor of [0, ['2027-13-45T00:00:00.000Z', '1'], ['2027-01-01T00:00:00.000Z', 'x'], [1e30, '1']]) {
            const query = {after: Buffer.from(JSON.stringify(cursor)).toString('base64url')};
            for (const name of ['myRedemptions', 'myKeys', 'useFigures', 'cardBatches']) {
                expect(await admin.refusal(name, {query})).toBe('invalid');
            }
        }
    });

    it('explains every key, newest first', async () => {
        const {offer, diner} = await table(server, {keyCost: 2, title: '招待小菜'});
        await unlock(diner, offer);
        await giveKeys(server, diner, 5);
        await editOffer(server, offer, {active: false});
        expect((await diner.call('myKeys')).items).toMatchObject([
            {reason: 'void', change: 2, balance: 8, offerTitle: '招待小菜', restaurantName: '阿明火鍋'},
            {reason: 'card', change: 5, balance: 6, offerTitle: null},
            {reason: 'unlock', change: -2, balance: 1, offerTitle: '招待小菜'},
            {reason: 'register', change: 3, balance: 3, restaurantName: null},
        ]);
    });

    it('looks a use up by its code as typed, and finds none for a window that timed out', async () => {
        const [done, abandoned] = [await tableInUse(server), await tableInUse(server)];
        await enterPin(done.diner, done.redemption);
        const find = async ({redemption}) =>
            (await asAdmin(server, 'findUses', {query: {code: ` ${redemption.code.toLowerCase()}`}})).items;
        expect(await find(abandoned)).toMatchObject([{state: 'in_use'}]);
        await server.advanceClock(600);
        expect(await find(abandoned)).toEqual([]);
        expect(await find(done)).toMatchObject([
            {id: done.redemption.id, state: 'used', displayName: done.diner.member.displayName},
        ]);
    });

    it('gives uses, misses and locks per restaurant, most misses first, and keeps them when a member leaves', async () => {
        const campaign = await server.campaign();
        const [noisy, quiet] = [await tableInUse(server), await tableInUse(server)];
        await miss(quiet.diner, quiet.redemption, 1);
        await miss(noisy.diner, noisy.redemption, 7);
        const leaver = await server.member();
        await redeem(leaver, noisy.offer);
        await miss(leaver, await start(leaver, await unlock(leaver, noisy.offer)), 2);
        await leaver.call('deleteMe');

        expect((await asAdmin(server, 'useFigures')).items.slice(0, 2)).toMatchObject([
            {restaurantId: noisy.restaurant.id, uses: 1, pinMisses: 7, lockedMembers: 1},
            {restaurantId: quiet.restaurant.id, uses: 0, pinMisses: 1, lockedMembers: 0},
        ]);
        expect((await server.guest.call('campaign')).campaign).toMatchObject({id: campaign.id, mealsCount: 1});
        await server.advanceClock(900);
        expect((await asAdmin(server, 'useFigures')).items[0].lockedMembers).toBe(0);
    });
});
