import {asAdmin, keysOf, stateOf, unlock, wrongPin} from '../server/__tests__/support/redeeming';
import {storePin, withBrowser} from './support/browser';
import {openRestaurant, passTime, typePin} from './support/offers';

const {world, launchApp} = withBrowser();

beforeEach(() => world.setClock(null));

/** A member with 3 keys, and a restaurant that no other test has. */
async function arrange(name, offerFields = {}) {
    const restaurant = await world.restaurant({name});
    return {restaurant, offer: await world.offer(restaurant, offerFields), diner: await world.member()};
}

async function openKeypad({diner, offer}, options = {}) {
    const redemption = await unlock(diner, offer);
    const app = await launchApp({as: diner, ...options});
    await app.openTab('offers');
    await app.tap('Use');
    await app.see('Staff: enter the store PIN');
    return {app, redemption};
}

test('a double click unlocks once, and the right PIN stamps the offer and donates a meal', async () => {
    await world.campaign();
    const {restaurant, offer, diner} = await arrange('一鍋香', {stockRemaining: 5});
    const app = await launchApp({as: diner});
    await openRestaurant(app, restaurant);
    await app.see('5 left');
    await app.tap('Unlock');
    await app.see('Unlock costs 1 key; you have 3.');
    const sent = [];
    await app.page.route('**/unlock', route => sent.push(route));
    await Promise.all([app.page.waitForRequest('**/unlock'), app.control('Confirm').dblclick()]);
    await app.settle();
    expect(sent).toHaveLength(1);
    await sent[0].continue();
    await app.see('You have 2 keys left.');
    await app.tap('Done');
    await app.see('4 left');
    await app.openTab('offers');
    await app.see('2 keys');
    await app.see(offer.title);

    await app.tap('Use');
    await typePin(app, storePin);
    await app.screen.getByTestId('stamp').getByText('Used').waitFor();
    expect((await world.guest.call('campaign')).campaign.mealsCount).toBe(1);
    await app.tap('Done');
    await app.arriveAt('Offers/Mine');
    await app.openTab('profile');
    await app.see(/^1 of 1,000 meals/);
    expect(await app.page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/(?<![\w.:-])0042(?![\w.-])/);
});

test('with no keys the sheet offers Activate card, and a card works once', async () => {
    const {restaurant, diner} = await arrange('二月牛肉麵');
    await unlock(diner, await world.offer(await world.restaurant(), {keyCost: 3}));
    const [code] = await world.cards({keys: 5});
    const app = await launchApp({as: diner});
    await openRestaurant(app, restaurant);
    await app.tap('Unlock');
    await app.see('You have no keys left.');
    expect((await diner.call('myRedemptions')).items).toHaveLength(1);

    async function activate() {
        await app.tap('Activate card');
        await app.type('Card code', code);
        await app.tap('Activate');
    }
    await activate();
    await app.tap('Done');
    await app.see('Unlock costs 1 key; you have 5.');

    await app.settle();
    await app.screen.getByTestId('sheet-handle').hover();
    await app.page.mouse.down();
    await app.page.mouse.move(195, 830, {steps: 10});
    await app.page.mouse.up();
    await app.arriveAt('Restaurants/Detail');

    await app.openTab('profile');
    await activate();
    await app.see('This card has already been used.');
    expect(await keysOf(diner)).toBe(5);
});

test('a window outlives a reload and times out for no key; five wrong PINs then lock Use for 15 minutes', async () => {
    await world.setClock('2027-03-01T11:00:00Z');
    const set = await arrange('三味食堂');
    const {app, redemption} = await openKeypad(set, {timezoneId: 'America/Los_Angeles'});
    const code = await app.screen.getByTestId('use-code').innerText();
    await app.launch();
    await app.see(code);
    await passTime(world, app, 600);
    await app.see('Time ran out');
    await app.tap('Cancel');
    await app.openTab('offers');
    await app.see('2 keys');
    expect(await stateOf(set.diner, redemption)).toBe('unlocked');

    await app.tap('Use');
    for (let miss = 0; miss < 5; miss++) {
        await typePin(app, wrongPin);
    }
    await app.see('Too many wrong PINs');
    await app.tap('Cancel');
    expect(await app.control('Locked until 19:25').isDisabled()).toBe(true);
    await passTime(world, app, 900);
    await app.tap('Use');
    await app.see('5 tries left');
});

test('offline the list stays and Use is disabled; a closing then voids the offer and returns the key', async () => {
    const {restaurant, offer, diner} = await arrange('四季小館');
    await unlock(diner, offer);
    const app = await launchApp({as: diner});
    await app.see(restaurant.name);
    await app.openTab('offers');
    await app.see(offer.title);
    await app.openTab('discover');
    await app.setOnline(false);
    await app.openTab('offers');
    await app.see(/^Offline/);
    await app.see(offer.title);
    expect(await app.control('Connect to use offers.').isDisabled()).toBe(true);

    await asAdmin(world, 'closeRestaurant', {id: restaurant.id});
    await app.setOnline(true);
    await app.see('3 keys');
    await app.tap('Expired');
    await app.see('Void');
    await app.see('1 key returned');
    await app.openTab('discover');
    await app.gone(restaurant.name);
});

test.each([1, 2])(
    'with the longest texts at %d×, the code, the countdown and every key fit the screen',
    async fontScale => {
        const set = await arrange('店'.repeat(100), {title: '優'.repeat(80), terms: '限'.repeat(1000)});
        const {app} = await openKeypad(set, {fontScale});
        await app.see('往下看 More');
        await app.screenshot(`offers-use-longest-${fontScale}x`);
        const keys = await app.screen.getByTestId('keypad').getByRole('button').all();
        expect(keys).toHaveLength(11);
        const browser = await app.page.context().newCDPSession(app.page);
        for (const {insets, ...size} of [
            {width: 320, height: 568, insets: {top: 20, bottom: 0}},
            {width: 390, height: 844, insets: {top: 47, bottom: 34}},
        ]) {
            await app.page.setViewportSize(size);
            await browser.send('Emulation.setSafeAreaInsetsOverride', {insets});
            await app.launch();
            await app.see('Staff: enter the store PIN');
            await app.settle();
            expect((await app.control('Cancel').boundingBox()).y).toBe(insets.top);
            for (const part of [...keys, app.screen.getByTestId('use-code'), app.screen.getByTestId('countdown')]) {
                const {x, y, width, height} = await part.boundingBox();
                expect(height).toBeGreaterThanOrEqual(44);
                expect(x + width).toBeLessThanOrEqual(size.width);
                expect(y + height).toBeLessThanOrEqual(size.height - insets.bottom);
            }
        }
        await app.screen
            .getByRole('group', {name: 'Offer details'})
            .evaluate(face => face.scrollBy(0, face.scrollHeight));
        await app.gone('往下看 More');
    },
);
