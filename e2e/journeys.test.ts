import {post} from '../app/__tests__/reviews/arrange';
import {asAdmin, keysOf, redeem, unlock} from '../server/__tests__/support/redeeming';
import {password, storePin, withBrowser} from './support/browser';
import {openRestaurant, typePin} from './support/offers';

const {world, launchApp} = withBrowser();

const words = '湯頭濃郁，肉片也很新鮮，下次還要再來。';

async function signIn(app, {member}) {
    await app.type('E-mail', member.email);
    await app.type('Password', password);
    await app.screen.getByTestId('submit').click();
}

test('the next member on a phone sees nothing of the last, and is not charged for an offer they hold', async () => {
    const restaurant = await world.restaurant({name: '輪流小館'});
    const offer = await world.offer(restaurant);
    const [first, second] = [await world.member(), await world.member()];
    await redeem(first, offer);
    await post(first, restaurant, {text: words});
    await unlock(second, offer);
    const app = await launchApp({as: first});
    await openRestaurant(app, restaurant);
    await app.see('Your review');
    await app.openTab('profile');
    await app.tap('Sign out');
    await app.answerAlert('Sign out');

    await openRestaurant(app, restaurant);
    await app.see('Write review');
    await app.tap('Unlock');
    await signIn(app, second);
    await app.see('You have already unlocked this offer');
    await app.tap('Done');
    await app.see('Write review');
    await app.openTab('offers');
    await app.tap('Used');
    await app.see('Offers that you have used will show here.');
    expect(await keysOf(second)).toBe(2);
});

test('on a slow line, a window keeps its code through a change of language and ends in the stamp', async () => {
    const restaurant = await world.restaurant({name: '地下室食堂'});
    await world.offer(restaurant);
    const app = await launchApp({as: await world.member()});
    await app.see(restaurant.name);
    const browser = await app.page.context().newCDPSession(app.page);
    await browser.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 1000,
        downloadThroughput: -1,
        uploadThroughput: -1,
    });
    await openRestaurant(app, restaurant);
    await app.tap('Unlock');
    await app.tap('Confirm');
    await app.tap('Use now');
    const code = await app.screen.getByTestId('use-code').innerText();
    await app.tap('Cancel');
    await app.openTab('profile');
    await app.tap('繁體中文');
    await app.openTab('discover');
    await app.tap('繼續使用');
    await typePin(app, storePin);
    await app.screen.getByTestId('stamp').getByText(code).waitFor();
    await app.tap('完成');
    await app.see(`核銷碼 ${code}`);
    await app.see('2 把鑰匙');
});

test('a restaurant that closes under its open page spends no key and keeps the words of a review', async () => {
    const restaurant = await world.restaurant({name: '說關就關小吃'});
    await world.offer(restaurant);
    const diner = await world.member();
    const app = await launchApp({as: diner});
    await openRestaurant(app, restaurant);
    await app.tap('Unlock');
    await app.see('Confirm');
    await app.settle();
    await asAdmin(world, 'closeRestaurant', {id: restaurant.id});
    await app.tap('Confirm');
    await app.see('No key was spent.');
    await app.tap('See other offers');
    await app.see(/^This restaurant has closed/);
    expect(await keysOf(diner)).toBe(3);

    await asAdmin(world, 'reopenRestaurant', {id: restaurant.id});
    await app.goBack();
    await app.tap(restaurant.name);
    await app.tap('Write review');
    await app.tap('4 stars');
    await app.type('Your review', words);
    await app.settle();
    await asAdmin(world, 'closeRestaurant', {id: restaurant.id});
    await app.tap('Save');
    await app.see(/reviews of it cannot be written/);
    expect(await app.screen.getByLabel('Your review').inputValue()).toBe(words);
});

test('deleting an account takes its rating from Discover and gives its stock back', async () => {
    const restaurant = await world.restaurant({name: '告別食堂'});
    const diner = await world.member();
    await unlock(diner, await world.offer(restaurant, {stockRemaining: 1}));
    await post(diner, restaurant, {stars: 1, text: words});
    const app = await launchApp({as: diner});
    await app.control(restaurant.name).getByText('1.0').waitFor();
    await openRestaurant(app, restaurant);
    await app.openTab('profile');
    await app.tap('Delete account');
    await app.answerAlert('Delete');
    await app.page.getByText('Your account was deleted').waitFor();
    await app.answerAlert('OK');
    await app.openTab('discover');
    await app.control(restaurant.name).getByText('No ratings yet').waitFor();
    await app.tap(restaurant.name);
    await app.see('1 left');
});
