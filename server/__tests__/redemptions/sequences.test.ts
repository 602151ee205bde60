import {addDays} from '@restaurant-discount/contract';
import fc from 'fast-check';

import {auditBooks} from '../support/books';
import {storePin} from '../support/client';
import {asAdmin, editOffer, keysOf, stockOf, times, tryPin, verdict, wrongPin} from '../support/redeeming';
import {testServer} from '../support/server';
import {Model} from './Model';

const server = testServer();

/** Five minutes before midnight in Taipei, so that short waits cross a last day. */
const opening = Date.parse('2027-03-10T15:55:00Z');
const cardKeys = 2;

const pick = (list, index) => list[index % list.length];
const recent = (model, index) => pick(model.redemptions.slice(-2), index);

async function arrange() {
    await server.setClock(new Date(opening));
    await server.campaign();
    const restaurants = await times(2, () => server.restaurant());
    const offers = [
        await server.offer(restaurants[0], {stockRemaining: 1}),
        await server.offer(restaurants[0], {stockRemaining: 3, keyCost: 2, validTo: '2027-03-11'}),
        await server.offer(restaurants[1], {stockRemaining: 9, validTo: '2027-03-10'}),
    ];
    const diners = Object.fromEntries((await times(2, () => server.member())).map(diner => [diner.member.id, diner]));
    const members = Object.keys(diners);
    const codes = await server.cards({count: 3, keys: cardKeys});
    return {restaurants, offers, diners, members, codes, model: new Model(opening, members, offers)};
}

/** Each step acts on the server and on the model, and returns pairs of their answers. */
const steps = {
    async unlock({model, diners, members}, a, b) {
        const [member, offer] = [pick(members, a), pick(model.offers, b)];
        const reply = await diners[member].try('unlock', offer);
        const expected = model.unlock(member, offer);
        if (expected === 'ok') {
            model.redemptions.at(-1).id = reply.body.redemption?.id;
        }
        return [[verdict(reply), expected]];
    },
    async start({model, diners}, a) {
        const held = recent(model, a);
        return held ? [[verdict(await diners[held.member].try('startUse', held)), model.start(held)]] : [];
    },
    async pin({model, diners}, a, b) {
        const held = recent(model, a);
        const answers = [];
        for (const pin of held ? pick([[storePin], [wrongPin], Array(4).fill(wrongPin)], b) : []) {
            answers.push([verdict(await tryPin(diners[held.member], held, pin)), model.pin(held, pin === storePin)]);
        }
        return answers;
    },
    async wait({model}, a) {
        model.wait(pick([1, 299, 300, 599, 600, 900, 86_400], a));
        await server.setClock(new Date(model.now));
        return [];
    },
    async close({model, restaurants}, a) {
        const {id} = pick(restaurants, a);
        return [[(await asAdmin(server, 'closeRestaurant', {id})).voided, model.close(id)]];
    },
    async reopen({model, restaurants}, a) {
        const {id} = await asAdmin(server, 'reopenRestaurant', pick(restaurants, a));
        model.closed.delete(id);
        return [];
    },
    async edit({model}, a, b) {
        const offer = pick(model.offers, a);
        const days = [-1, 0, 1, 5].map(offset => ({validTo: addDays(model.today, offset)}));
        const changes = pick([{active: false}, {active: true}, ...days], b);
        return [[(await editOffer(server, offer, changes)).voided, model.edit(offer, changes)]];
    },
    async card({model, diners, members, codes}, a, b) {
        const [member, code] = [pick(members, a), pick(codes, b)];
        const reply = await diners[member].try('activateCard', {body: {code}});
        return [[verdict(reply), model.activate(member, code, cardKeys)]];
    },
};

async function expectSameState({model, diners, offers}) {
    for (const [member, diner] of Object.entries(diners)) {
        const listed = (await diner.call('myRedemptions')).items.map(({id, state, triesLeft}) => [
            id,
            state,
            triesLeft,
        ]);
        const expected = model.redemptions
            .filter(each => each.member === member)
            .map(each => [each.id, each.state, each.state === 'used' ? 5 : 5 - model.missesOf(each)]);
        expect(listed.reverse()).toEqual(expected);
        expect(await keysOf(diner)).toBe(model.keys[member]);
    }
    expect(await times(3, i => stockOf(server, offers[i]))).toEqual(model.offers.map(offer => offer.stockRemaining));
    expect((await server.guest.call('campaign')).campaign.mealsCount).toBe(model.meals);
    expect(await auditBooks(server.rows, {offers, now: new Date(model.now)})).toEqual([]);
}

const weights = {unlock: 6, start: 6, pin: 7, wait: 3, close: 1, reopen: 2, edit: 3, card: 1};
const stepName = fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
const sequence = fc.array(fc.tuple(stepName, fc.nat(41), fc.nat(41)), {minLength: 30, maxLength: 60, size: 'max'});

it('answers any sequence of calls as the model does, and keeps its books', async () => {
    const seen = new Set();
    const property = fc.asyncProperty(fc.noBias(sequence), async calls => {
        const set = await arrange();
        for (const [index, [name, a, b]] of calls.entries()) {
            for (const [answer, expected] of await steps[name](set, a, b)) {
                expect([name, answer]).toEqual([name, expected]);
                seen.add(answer);
            }
            if (index % 15 === 14 || index === calls.length - 1) {
                await expectSameState(set);
            }
        }
        set.model.redemptions.forEach(({state}) => seen.add(state));
    });
    await fc.assert(property, {seed: 20270310, numRuns: 20, endOnFailure: true});

    // The sequences are worth something only if they reach every answer and state.
    const answers = 'no_keys no_stock already_held unavailable not_usable not_in_use wrong locked card_used';
    expect([...seen]).toEqual(expect.arrayContaining([...answers.split(' '), 'used', 'expired', 'void']));
}, 240_000);
