import {exchange, storePin} from './support/client';
import {table, unlock} from './support/redeeming';
import {testServer} from './support/server';

/** How clients other than our app may reasonably write the same calls. */
const server = testServer();

afterEach(() => server.setClock(null));

it.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'takes no body under the type %s',
    async type => {
        const {diner, offer} = await table(server);
        const headers = {'content-type': type};
        const {redemption} = await diner.call('unlock', {id: offer.id, bytes: '', headers});
        expect((await diner.try('startUse', {id: redemption.id, headers})).status).toBe(200);
        expect((await exchange(`${server.url}/standin/admin`, {method: 'POST', headers})).status).toBe(200);
    },
);

it('refuses a body that is not JSON, where ignoring it would skip the check of the cost', async () => {
    const {diner, offer} = await table(server);
    const headers = {'content-type': 'application/x-www-form-urlencoded'};
    expect(await diner.refusal('unlock', {id: offer.id, bytes: 'keyCost=2', headers})).toBe('invalid');
});

it('reads null as left out', async () => {
    const blanks = {extraCategories: null, hours: null, lat: null, lng: null, phone: null, photoUrls: null};
    const restaurant = await server.restaurant(blanks);
    expect(restaurant).toMatchObject({extraCategories: [], hours: '', approximate: true, phone: null, photoUrls: []});
    const offer = await server.offer(restaurant, {keyCost: null, stockRemaining: null, rank: null});
    const diner = await server.member({language: null});
    expect(await diner.call('unlock', {id: offer.id, body: {keyCost: null}})).toMatchObject({keys: 2});

    const review = body => diner.try('writeReview', {id: restaurant.id, body: {text: 'ten letters', ...body}});
    expect((await review({stars: 4, isFoodNote: null, photoUrls: null})).body.isFoodNote).toBe(false);
    expect((await review({stars: null})).body.error.fields).toEqual({stars: 'required'});
});

it('clears a field in an edit with null or nothing typed, and refuses null for one that must stay', async () => {
    const {id} = await server.restaurant({phone: '02-2700-0001', bookingUrl: 'https://example.com'});
    const edit = async body => (await (await server.admin()).try('editRestaurant', {id, body})).body;
    expect(await edit({phone: null, bookingUrl: ''})).toMatchObject({phone: null, bookingUrl: null});
    expect((await edit({name: null, pin: null})).error.fields).toEqual({name: 'wrong_type', pin: 'bad_pin'});
});

it('takes far days for "always", and an empty cursor for the first page', async () => {
    const {diner, offer} = await table(server, {validFrom: '1970-01-01', validTo: '9999-12-31'});
    const {id} = await unlock(diner, offer);
    const {items} = await diner.call('myRedemptions', {query: {segment: 'unlocked', after: ''}});
    expect(items).toMatchObject([{id, validTo: '9999-12-31'}]);
});

it('gives new tokens at each refresh, though the clock stands still', async () => {
    await server.advanceClock(0);
    const {signedIn} = await server.member();
    const renewed = await server.guest.call('refresh', {body: signedIn});
    expect(renewed.accessToken).not.toBe(signedIn.accessToken);
    expect(renewed.refreshToken).not.toBe(signedIn.refreshToken);
});

it('serves a whole use after the clock is set years back', async () => {
    await server.setClock('2031-05-01T04:00:00Z');
    const diner = await server.member();
    await server.setClock('2024-02-29T04:00:00Z');
    const {id} = await unlock(diner, await server.offer(await server.restaurant()));
    await diner.call('startUse', {id});
    const used = await diner.call('enterPin', {id, body: {pin: storePin}});
    expect(used).toMatchObject({result: 'used', usedAt: '2024-02-29T04:00:00.000Z'});
});
