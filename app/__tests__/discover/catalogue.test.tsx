import {endOfTaipeiDay, taipeiDay} from '@restaurant-discount/contract';

import {
    gone,
    launchApp,
    passTime,
    phone,
    pullToRefresh,
    screen,
    see,
    setOnline,
    tap,
    type,
    waitFor,
    withStandin,
} from '../support/app';
import {buildTown, byName, expectRows} from './town';

const world = withStandin();
const statuses = () => phone.calls.filter(call => call.path === '/restaurants').map(call => call.status);

test('with no restaurant at all, it does not blame the filters', async () => {
    await launchApp();
    await see('No restaurants yet');
}, 240_000);

describe('with restaurants', () => {
    let town;
    beforeAll(async () => {
        town = await buildTown(world);
    });

    test('a slow first read shows a skeleton', async () => {
        let answer;
        const held = new Promise(resolve => (answer = resolve));
        phone.beforeCall = call => call.path === '/restaurants' && held;
        await launchApp();
        await screen.findByTestId('skeleton');
        expect(screen.queryByText('No restaurants match.')).toBeNull();
        answer();
        await expectRows(byName);
    });

    test('offline with nothing saved says so, and loads when the network returns', async () => {
        setOnline(false);
        await launchApp();
        await see('You are offline');
        expect(screen.queryByText('No restaurants match.')).toBeNull();
        setOnline(true);
        await expectRows(byName);
    });

    test('the saved catalogue is filtered and searched offline, and unchanged it costs a 304', async () => {
        await world.setClock(new Date(endOfTaipeiDay(taipeiDay(Date.now())).getTime() + 3600_000));
        await launchApp();
        await expectRows(byName);
        setOnline(false);
        await passTime(world, 2 * 3600);
        await launchApp();
        await see('Offline · updated 2 hours ago');
        await tap('Hotpot & BBQ');
        await type('Name, kind or district', 'taipei');
        await expectRows(['老街涮涮屋']);
        await see('全單九折');

        phone.calls.length = 0;
        setOnline(true);
        await waitFor(() => expect(statuses()).toContain(304));
        expect(statuses()).not.toContain(200);
    });

    test("an earlier day's offers are marked as past until the server confirms them", async () => {
        await launchApp();
        await see('全單九折');
        setOnline(false);
        await passTime(world, 24 * 3600);
        await launchApp();
        await see(/^Offers are as of .+ and may have ended\.$/);
        await see('Last seen: 全單九折');
        setOnline(true);
        await see('全單九折');
        await gone(/may have ended/);
    });

    test("an offer leaves the open list at Taipei's midnight", async () => {
        const today = taipeiDay(await world.now());
        const midnight = endOfTaipeiDay(today);
        await world.offer(town.chain, {title: '今日限定', validTo: today});
        await world.setClock(new Date(midnight.getTime() - 1000));
        await launchApp();
        await see('今日限定');
        await world.setClock(midnight);
        await gone(/今日限定/);
    });

    test('a pull shows a new rating and drops a closed restaurant', async () => {
        await launchApp();
        await expectRows(byName);
        const body = {stars: 4, text: '小籠包皮薄多汁，值得排隊。', isFoodNote: false};
        await (await world.member()).call('writeReview', {id: town.notable.id, body});
        await (await world.admin()).call('closeRestaurant', {id: town.hotpot.id});
        await pullToRefresh();
        await expectRows(byName.filter(name => name !== '老街涮涮屋'));
        await screen.findByLabelText('4.0 out of 5 stars, 1 review');
    });
});
