import {auditBooks} from '../support/books';
import {engines} from '../support/postgres';
import {
    asAdmin,
    editOffer,
    keysOf,
    redeem,
    start,
    stateOf,
    stockOf,
    table,
    tableInUse,
    tryPin,
    unlock,
    verdict,
} from '../support/redeeming';
import {testServer} from '../support/server';

describe.each(engines)('closing, withdrawing and editing on %s', engine => {
    const server = testServer({engine});

    beforeEach(() => server.setClock('2027-03-10T11:00:00Z'));
    afterEach(async () => expect(await auditBooks(server.rows, {now: await server.now()})).toEqual([]));

    it('voids what is held at a closing restaurant, refunds once what was paid, and revives nothing', async () => {
        const {restaurant, offer, diner, redemption} = await tableInUse(server, {stockRemaining: 5});
        const dear = await server.offer(restaurant, {keyCost: 2, stockRemaining: 1});
        const second = await unlock(diner, dear);
        const regular = await server.member();
        const used = await redeem(regular, offer);
        await editOffer(server, dear, {keyCost: 9});

        expect(await asAdmin(server, 'closeRestaurant', restaurant)).toMatchObject({voided: 2, heldCount: 0});
        expect((await asAdmin(server, 'closeRestaurant', restaurant)).voided).toBe(0);
        expect(await diner.call('redemption', redemption)).toMatchObject({
            state: 'void',
            voidReason: 'restaurant_closed',
            voidedAt: '2027-03-10T11:00:00.000Z',
            restaurantStatus: 'closed',
            code: null,
        });
        expect(verdict(await tryPin(diner, redemption))).toBe('not_in_use');
        expect(await diner.refusal('unlock', offer)).toBe('unavailable');

        await asAdmin(server, 'reopenRestaurant', restaurant);
        expect(await diner.refusal('startUse', second)).toBe('not_usable');
        expect([await keysOf(diner), await keysOf(regular), await stateOf(regular, used)]).toEqual([3, 2, 'used']);
        expect([await stockOf(server, offer), await stockOf(server, dear)]).toEqual([4, 1]);
    });

    it.each([{active: false}, {validTo: '2027-03-09'}])('withdraws an offer with %j, and no other', async change => {
        const {restaurant, offer, diner, redemption} = await tableInUse(server, {stockRemaining: 2});
        const other = await unlock(diner, await server.offer(restaurant));
        expect(await editOffer(server, offer, change)).toMatchObject({voided: 1, heldCount: 0, stockRemaining: 2});
        expect((await editOffer(server, offer, change)).voided).toBe(0);
        await editOffer(server, offer, {active: true, validTo: '2027-04-30'});
        expect(await diner.call('redemption', redemption)).toMatchObject({
            state: 'void',
            voidReason: 'offer_withdrawn',
        });
        expect([await keysOf(diner), await stateOf(diner, other)]).toEqual([2, 'unlocked']);
    });

    it('refunds nothing for what had already expired', async () => {
        const {restaurant, offer, diner} = await table(server, {validTo: '2027-03-10', stockRemaining: 2});
        const redemption = await unlock(diner, offer);
        await server.setClock('2027-03-10T16:00:00Z');
        expect((await editOffer(server, offer, {active: false})).voided).toBe(0);
        expect((await asAdmin(server, 'closeRestaurant', restaurant)).voided).toBe(0);
        expect(await stateOf(diner, redemption)).toBe('expired');
        expect([await keysOf(diner), await stockOf(server, offer)]).toEqual([2, 1]);
    });

    it('leaves what has expired expired when extended, while a use under way follows the new day', async () => {
        await server.setClock('2027-03-10T15:58:00Z');
        const {offer, diner, redemption} = await tableInUse(server, {validTo: '2027-03-10'});
        const late = await server.member();
        const lapsed = await unlock(late, offer);
        await server.setClock('2027-03-10T16:01:00Z');
        expect(await editOffer(server, offer, {title: '改名', validTo: '2027-03-10'})).toMatchObject({voided: 0});
        expect(await editOffer(server, offer, {validTo: '2027-03-20'})).toMatchObject({voided: 0, heldCount: 1});

        await server.advanceClock(3600);
        expect(await late.call('redemption', lapsed)).toMatchObject({state: 'expired', validTo: '2027-03-10'});
        expect(await diner.call('redemption', redemption)).toMatchObject({state: 'unlocked', validTo: '2027-03-20'});
        expect((await start(late, await unlock(late, offer))).state).toBe('in_use');
    });

    it('lets what is held end on an earlier last day that has not yet passed', async () => {
        const {offer, diner} = await table(server);
        const redemption = await unlock(diner, offer);
        expect((await editOffer(server, offer, {validTo: '2027-03-10'})).voided).toBe(0);
        await server.setClock('2027-03-10T16:00:00Z');
        expect([await stateOf(diner, redemption), await keysOf(diner)]).toEqual(['expired', 2]);
    });

    it('restores no sold stock when other fields are edited', async () => {
        const {offer, diner} = await table(server, {stockRemaining: 5, rank: 1});
        await unlock(diner, offer);
        expect(await editOffer(server, offer, {title: '新標題'})).toMatchObject({stockRemaining: 4, rank: 1});
        expect(await editOffer(server, offer, {})).toMatchObject({title: '新標題', stockRemaining: 4, heldCount: 1});
        expect(await editOffer(server, offer, {stockRemaining: null, rank: null})).toMatchObject({
            stockRemaining: null,
            rank: null,
        });
    });

    it('returns no stock for an unlock that took none', async () => {
        const {offer, diner} = await table(server);
        await unlock(diner, offer);
        await editOffer(server, offer, {stockRemaining: 5});
        expect(await editOffer(server, offer, {active: false})).toMatchObject({voided: 1, stockRemaining: 5});
    });

    it('changes nothing when an edit is refused', async () => {
        const {offer, diner, redemption} = await tableInUse(server);
        const admin = await server.admin();
        const {body} = await admin.try('editOffer', {id: offer.id, body: {active: false, validTo: '2027-01-01'}});
        expect(body.error.fields).toEqual({validTo: 'ends_before_start'});
        expect(await stateOf(diner, redemption)).toBe('in_use');
        expect(await admin.refusal('editOffer', {id: '987654321', body: {}})).toBe('not_found');
    });
});
