import {Linking} from 'react-native';

import {
    answerAlert,
    arriveAt,
    gone,
    launchApp,
    openScreen,
    openTab,
    phone,
    screen,
    see,
    setOnline,
    tap,
    type,
    waitFor,
    withStandin,
} from '../support/app';

const world = withStandin();

async function openDetail({id}) {
    await openScreen('Restaurants/Detail', {restaurantId: id});
    await see('Information');
}

async function visit(fields) {
    const restaurant = await world.restaurant(fields);
    await launchApp();
    await openDetail(restaurant);
    return restaurant;
}

async function linkOf(control) {
    await tap(control);
    await waitFor(() => expect(phone.openedUrls).toHaveLength(1));
    return phone.openedUrls.pop();
}

test('a guest sees the restaurant, and Reserve, Call and Directions each hand off to their app', async () => {
    const restaurant = await world.restaurant({
        phone: '886-82-324931；886-82-324932#12',
        bookingUrl: 'HTTPS://example.com/Book?at=1',
        photoUrls: ['https://example.com/1.jpg', 'https://example.com/2.jpg'],
        lat: 25.0461,
        lng: 121.5437,
    });
    await world.offer(restaurant);
    for (const stars of [5, 4]) {
        await (
            await world.member()
        ).call('writeReview', {id: restaurant.id, body: {stars, text: '湯頭很濃，肉也很新鮮。'}});
    }
    await launchApp();
    await openDetail(restaurant);

    for (const text of [restaurant.address, restaurant.hours, '全單九折', '2 reviews']) {
        await see(text);
    }
    expect(screen.getByTestId('detail-average')).toHaveTextContent('4.5');
    expect(screen.getAllByLabelText(/^Photo \d of 2$/)).toHaveLength(2);
    expect(screen.queryByText(/fictional/)).toBeNull();
    expect(await linkOf('Reserve')).toBe('https://example.com/Book?at=1');
    expect(await linkOf('Call')).toBe('tel:+88682324931');
    expect(await linkOf('082-324932 #12')).toBe('tel:+88682324932,12');
    expect(await linkOf('Directions')).toBe('https://maps.apple.com/?daddr=25.0461%2C121.5437');

    await tap('2 reviews');
    await arriveAt('Reviews/All');
}, 240_000);

test('with no booking link Reserve dials, and a phone that cannot dial shows the number', async () => {
    await visit({phone: '02-2345-6789'});
    expect(await linkOf('Reserve')).toBe('tel:0223456789');

    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
    await tap('Reserve');
    expect(await answerAlert('OK')).toMatchObject({title: expect.stringMatching(/^No app/), message: '02-2345-6789'});
});

test('a bare listing has no Reserve or Call, says what is missing, and directs by its address', async () => {
    const {address} = await visit({hours: ''});
    await see('No ratings yet');
    await see(/^Not listed/);
    expect(screen.queryAllByRole('button', {name: /^(Reserve|Call|Next photo)/})).toEqual([]);
    expect(await linkOf('Directions')).toBe(`https://maps.apple.com/?daddr=${encodeURIComponent(address)}`);
});

test("a kind leads to Discover's list of that kind, also from another tab", async () => {
    const restaurant = await world.restaurant({name: '連鎖鍋物', extraCategories: ['chain']});
    await world.restaurant({name: '巷口咖啡', category: 'cafe'});
    await launchApp();
    await tap('巷口咖啡');
    await arriveAt('Restaurants/Detail');
    await openTab('offers');
    await openDetail(restaurant);
    await tap('Chains: show all');
    await arriveAt('Restaurants/Discover');
    await gone('巷口咖啡');
    await see('連鎖鍋物');
});

test('offline, one that was never opened shows what the list knew, and the rest when the network returns', async () => {
    const {name, address} = await world.restaurant({name: '沒去過的小店', category: 'cafe'});
    await launchApp();
    await type('Name, kind or district', name);
    await see(name);
    setOnline(false);
    await tap(name);
    await see('You are offline');
    await see("Da'an District, Taipei City");
    await see('Cafés');
    setOnline(true);
    await see(address);
});

test('offline shows the saved copy under the banner; back online, a restaurant that closed says so', async () => {
    const restaurant = await visit({phone: '02-2345-6789'});
    setOnline(false);
    await launchApp();
    await openDetail(restaurant);
    await see(/^Offline · updated/);
    expect(await linkOf('Reserve')).toBe('tel:0223456789');

    await (await world.admin()).call('closeRestaurant', {id: restaurant.id});
    setOnline(true);
    await see(/^This restaurant has closed/);
    await gone('Reserve');
    await gone(/^Offline/);
});
