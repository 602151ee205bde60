import {addDays, taipeiDay} from '@restaurant-discount/contract';

import {asAdmin, keysOf, stateOf, stockOf, table, unlock} from '../../../server/__tests__/support/redeeming';
import {answerAlert, arriveAt, openTab, phone, screen, see, tap, type, withStandin} from '../support/app';
import {edits, loseReply, manage, pickDay, resend, save, setSwitch} from './support';

const world = withStandin();

// A held clock keeps midnight in Taipei out of these tests.
let today;
beforeEach(async () => {
    today = taipeiDay(await world.now());
    await world.setClock(`${today}T04:00:00Z`);
});

async function openOffer(fields) {
    const set = await table(world, fields);
    await manage(world, set.restaurant);
    await tap(/全單九折/);
    await arriveAt('Admin/OfferForm');
    return set;
}

test('a new offer is checked field by field, made once though its reply is lost, and shown in Discover', async () => {
    const restaurant = await world.restaurant();
    await manage(world, restaurant);
    await tap('Add an offer');
    await type('Cost in keys', '0');
    await type('Stock left', '2.5');
    await pickDay('Last day', addDays(today, -1));
    await tap('Save');
    await see('This is required.');
    await see('Enter 1 or more.');
    await see('Enter a whole number.');

    await type('Title', '招待毛豆');
    await tap('Free dish');
    await type('Terms', '內用限定');
    await type('Cost in keys', '2');
    await type('Stock left', '');
    await type('Rank', '1');
    await tap('Save');
    await see('The last day is before the first day.');
    await pickDay('Last day', addDays(today, 7));
    loseReply(world, `/admin/restaurants/${restaurant.id}/offers`);
    await save('Admin/Restaurant');
    await see('2 keys · No limit · 0 held');
    expect((await asAdmin(world, 'adminRestaurant', {id: restaurant.id})).offers).toMatchObject([
        {kind: 'free_item', terms: '內用限定', rank: 1, validFrom: today, validTo: addDays(today, 7)},
    ]);
    await openTab('discover');
    await tap(/招待毛豆/);
    await see('內用限定');

    await openTab('admin');
    await tap(/招待毛豆/);
    await type('Terms', '外帶也適用');
    await save('Admin/Restaurant');
    await openTab('discover');
    await see('外帶也適用');
}, 240_000);

test('a create that arrives twice makes one offer', async () => {
    const restaurant = await world.restaurant();
    await manage(world, restaurant);
    await tap('Add an offer');
    await type('Title', '招待毛豆');
    resend(world, `/admin/restaurants/${restaurant.id}/offers`);
    await save('Admin/Restaurant');
    expect((await asAdmin(world, 'adminRestaurant', {id: restaurant.id})).offers).toHaveLength(1);
});

test('a stale form restores no sold stock', async () => {
    const {offer, diner} = await openOffer({stockRemaining: 5});
    await unlock(diner, offer);
    await type('Title', '全單八折');
    await type('Stock left', '');
    await type('Stock left', '5');
    await save('Admin/Restaurant');
    await see('1 key · 4 left · 1 held');
    expect(edits()).toEqual([{title: '全單八折'}]);
    expect(await stockOf(world, offer)).toBe(4);
});

test.each([
    ['switching it off', () => setSwitch('On offer', false), 'Withdrawn'],
    ['a last day in the past', () => pickDay('Last day', addDays(today, -1)), 'Ended'],
])('withdrawing by %s is confirmed with the number held now', async (_, withdraw, standing) => {
    const {offer, diner} = await openOffer();
    const redemption = await unlock(diner, offer);
    await unlock(await world.member(), offer);
    await withdraw();
    await tap('Save');
    expect((await answerAlert('Cancel')).message).toMatch(/^This voids 2 offers /);
    await screen.findByRole('button', {name: 'Save', busy: false});
    expect(edits()).toEqual([]);

    await tap('Save');
    await answerAlert('Withdraw');
    await see(standing);
    expect([await stateOf(diner, redemption), await keysOf(diner)]).toEqual(['void', 3]);
});

test('a last day of today withdraws nothing, and asks nothing', async () => {
    const {offer, diner} = await openOffer();
    const redemption = await unlock(diner, offer);
    await pickDay('Last day', today);
    await save('Admin/Restaurant');
    expect(phone.alerts).toEqual([]);
    expect(await diner.call('redemption', {id: redemption.id})).toMatchObject({state: 'unlocked', validTo: today});
});
