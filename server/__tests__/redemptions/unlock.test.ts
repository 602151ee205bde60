import {auditBooks} from '../support/books';
import {engines} from '../support/postgres';
import {editOffer, keysOf, redeem, stockOf, table, unlock} from '../support/redeeming';
import {testServer} from '../support/server';

describe.each(engines)('unlocking on %s', engine => {
    const server = testServer({engine});

    beforeEach(() => server.setClock('2027-03-10T11:00:00Z'));
    afterEach(async () => expect(await auditBooks(server.rows)).toEqual([]));

    it('spends a key and a unit of stock, and lists the offer as unlocked', async () => {
        const {restaurant, offer, diner} = await table(server, {stockRemaining: 5});
        const {status, body} = await diner.try('unlock', {id: offer.id});
        expect([status, body.keys]).toEqual([201, 2]);
        expect(body.redemption).toMatchObject({
            state: 'unlocked',
            memberId: diner.member.id,
            offerId: offer.id,
            restaurantName: restaurant.name,
            validTo: offer.validTo,
            keysPaid: 1,
            unlockedAt: '2027-03-10T11:00:00.000Z',
            code: null,
            triesLeft: 5,
        });
        expect([await keysOf(diner), await stockOf(server, offer)]).toEqual([2, 4]);
        expect(await diner.call('myRedemptions', {query: {segment: 'unlocked'}})).toEqual({items: [body.redemption]});
    });

    it.each([
        ['no_keys', {keyCost: 4}],
        ['no_stock', {stockRemaining: 0}],
        ['no_stock', {stockRemaining: 0, keyCost: 4}],
        ['unavailable', {validFrom: '2027-03-11'}],
        ['unavailable', {validFrom: '2027-03-01', validTo: '2027-03-09'}],
    ])('answers %s to %j, and creates nothing', async (code, fields) => {
        const {offer, diner} = await table(server, fields);
        const {status, body} = await diner.try('unlock', {id: offer.id});
        expect([status, body.error.code]).toEqual([409, code]);
        expect([await keysOf(diner), await stockOf(server, offer)]).toEqual([3, offer.stockRemaining]);
        expect((await diner.call('myRedemptions')).items).toEqual([]);
    });

    it('refuses a withdrawn offer, a restaurant with no PIN, an unknown offer and a guest', async () => {
        const {offer, diner} = await table(server);
        expect(await server.guest.refusal('unlock', {id: offer.id})).toBe('unauthorized');
        await editOffer(server, offer, {active: false});
        expect(await diner.refusal('unlock', {id: offer.id})).toBe('unavailable');
        const unconfirmable = await server.offer(await server.restaurant({pin: undefined}));
        expect(await diner.refusal('unlock', {id: unconfirmable.id})).toBe('unavailable');
        expect(await diner.refusal('unlock', {id: '987654321'})).toBe('not_found');
    });

    it('tells the holder of the last unit that they hold it, not that it is sold out', async () => {
        const {offer, diner} = await table(server, {stockRemaining: 1, keyCost: 3});
        await unlock(diner, offer);
        expect(await diner.refusal('unlock', {id: offer.id})).toBe('already_held');
    });

    it('never charges another cost than the one shown', async () => {
        const {offer, diner} = await table(server);
        await editOffer(server, offer, {keyCost: 2});
        const {body} = await diner.try('unlock', {id: offer.id, body: {keyCost: 1}});
        expect(body.error).toMatchObject({code: 'cost_changed', keyCost: 2});
        expect((await diner.call('unlock', {id: offer.id, body: {keyCost: 2}})).keys).toBe(1);
    });

    it('keeps the title and terms shown at unlock, and unlocks a used offer again for another key', async () => {
        const {offer, diner} = await table(server, {title: '九折', terms: '平日'});
        const first = await redeem(diner, offer);
        await editOffer(server, offer, {title: '九五折', terms: '假日'});
        expect(await diner.call('redemption', {id: first.id})).toMatchObject({title: '九折', terms: '平日'});
        expect(await unlock(diner, offer)).toMatchObject({title: '九五折', terms: '假日', state: 'unlocked'});
        expect(await keysOf(diner)).toBe(1);
    });

    it("hides another member's redemption from every route", async () => {
        const {offer, diner} = await table(server);
        const {id} = await unlock(diner, offer);
        const other = await server.member();
        expect(await other.refusal('redemption', {id})).toBe('not_found');
        expect(await other.refusal('startUse', {id})).toBe('not_found');
        expect(await other.refusal('enterPin', {id, body: {pin: '0042'}})).toBe('not_found');
    });
});
