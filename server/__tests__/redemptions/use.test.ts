import {storePin} from '../support/client';
import {engines} from '../support/postgres';
import {
    asAdmin,
    enterPin,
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

describe.each(engines)('using an offer on %s', engine => {
    const server = testServer({engine});
    const mealsCounted = async () => (await server.guest.call('campaign')).campaign.mealsCount;

    beforeEach(() => server.setClock('2027-03-10T11:00:00Z'));

    it('opens a ten-minute window, and answers the same one while it is open', async () => {
        const {offer, diner} = await table(server);
        const {id} = await unlock(diner, offer);
        const first = await diner.call('startUse', {id});
        expect(first.code).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
        expect(first).toMatchObject({useStartedAt: '2027-03-10T11:00:00.000Z', useEndsAt: '2027-03-10T11:10:00.000Z'});
        await server.advanceClock(240);
        expect(await diner.call('startUse', {id})).toEqual({...first, serverTime: '2027-03-10T11:04:00.000Z'});
    });

    it('closes the window at 600 seconds, refunds nothing, and starts again with a new code', async () => {
        const {offer, diner, redemption} = await tableInUse(server, {stockRemaining: 5});
        await server.setClock('2027-03-10T11:09:59.999Z');
        expect(await stateOf(diner, redemption)).toBe('in_use');
        await server.setClock('2027-03-10T11:10:00Z');
        expect(await diner.call('redemption', redemption)).toMatchObject({
            state: 'unlocked',
            code: null,
            useEndsAt: null,
        });
        expect(verdict(await tryPin(diner, redemption))).toBe('not_in_use');
        expect([await keysOf(diner), await stockOf(server, offer)]).toEqual([2, 4]);
        const again = await start(diner, redemption);
        expect(again.useEndsAt).toBe('2027-03-10T11:20:00.000Z');
        expect(again.code).not.toBe(redemption.code);
    });

    it('refuses a PIN before the start', async () => {
        const {offer, diner} = await table(server);
        const {status, body} = await tryPin(diner, await unlock(diner, offer));
        expect([status, body.error.code]).toEqual([409, 'not_in_use']);
    });

    it('stamps a use once, counts one meal past the goal, and keeps the code', async () => {
        const campaign = await server.campaign({mealsGoal: 1});
        const {offer, diner, redemption} = await tableInUse(server);
        await server.advanceClock(30);
        const stamp = await enterPin(diner, redemption);
        expect(stamp).toMatchObject({
            result: 'used',
            usedAt: '2027-03-10T11:00:30.000Z',
            redemption: {state: 'used', code: redemption.code, campaignId: campaign.id, campaignTitle: campaign.title},
        });
        await server.advanceClock(3600);
        expect(await enterPin(diner, redemption)).toEqual(stamp);
        expect(await enterPin(diner, redemption, '1111')).toEqual(stamp);
        expect(await diner.refusal('startUse', redemption)).toBe('not_usable');
        expect(await mealsCounted()).toBe(1);

        await redeem(diner, offer);
        expect([await mealsCounted(), (await diner.call('me')).mealsDonated]).toEqual([2, 2]);
    });

    it('succeeds with no meal once the campaign has ended or been stopped', async () => {
        const campaign = await server.campaign({endsAt: '2027-03-10'});
        const {offer, diner} = await table(server);
        await server.setClock('2027-03-10T16:00:00Z');
        expect(await redeem(diner, offer)).toMatchObject({state: 'used', campaignId: null});
        await asAdmin(server, 'editCampaign', {id: campaign.id, body: {active: false, endsAt: '2027-12-31'}});
        expect(await redeem(diner, offer)).toMatchObject({state: 'used', campaignId: null});
        expect((await diner.call('me')).mealsDonated).toBe(0);
    });

    it('is usable to the end of its last Taipei day', async () => {
        const {offer, diner} = await table(server, {validTo: '2027-03-31', stockRemaining: 5});
        const redemption = await unlock(diner, offer);
        await server.setClock('2027-03-31T15:59:59Z');
        expect(await stateOf(diner, redemption)).toBe('unlocked');
        expect((await redeem(await server.member(), offer)).state).toBe('used');
        await server.setClock('2027-03-31T16:00:00Z');
        expect(await stateOf(diner, redemption)).toBe('expired');
        expect(await diner.refusal('startUse', redemption)).toBe('not_usable');
        expect(await (await server.member()).refusal('unlock', offer)).toBe('unavailable');
        expect([await keysOf(diner), await stockOf(server, offer)]).toEqual([2, 3]);
    });

    it('keeps its ten minutes past midnight, and expires if it then times out', async () => {
        await server.setClock('2027-03-10T15:55:00Z');
        const prompt = await tableInUse(server, {validTo: '2027-03-10'});
        const slow = await tableInUse(server, {validTo: '2027-03-10'});
        await server.setClock('2027-03-10T16:04:59Z');
        expect((await start(prompt.diner, prompt.redemption)).code).toBe(prompt.redemption.code);
        expect((await enterPin(prompt.diner, prompt.redemption, storePin)).result).toBe('used');
        await server.setClock('2027-03-10T16:05:00Z');
        expect(await stateOf(slow.diner, slow.redemption)).toBe('expired');
        expect(verdict(await tryPin(slow.diner, slow.redemption))).toBe('not_in_use');
    });
});
