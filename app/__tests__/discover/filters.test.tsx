import {
    appModule,
    arriveAt,
    fireEvent,
    gone,
    launchApp,
    openTab,
    phone,
    screen,
    see,
    tap,
    type,
    waitFor,
    withStandin,
} from '../support/app';
import {buildTown, byName, expectRows, rowTexts} from './town';

const world = withStandin();
beforeAll(async () => {
    const {notable} = await buildTown(world);
    await world.offer(notable, {title: '外帶九五折', keyCost: 2});
});

const field = 'Name, kind or district';
const chips = () => screen.getAllByRole('checkbox', {name: /, \d+$/}).map(chip => chip.props.accessibilityLabel);

async function launchToList(options = {}) {
    await launchApp(options);
    await expectRows(byName);
}

async function chooseInSheet(labels, button) {
    await tap(/^Filters/);
    await arriveAt('Restaurants/Filter');
    for (const label of labels) {
        await tap(label);
    }
    await tap(button);
    await arriveAt('Restaurants/Discover');
}

test('a row tells its kinds, place and best offer, and leads to Detail', async () => {
    await launchToList();
    expect(rowTexts().slice(1, 3)).toEqual([
        ['老街涮涮屋', 'No ratings yet', 'Hotpot & BBQ', "Da'an District, Taipei City", '全單九折'],
        ['阿明火鍋', 'No ratings yet', 'Chains, ', 'Hotpot & BBQ', "Da'an District, Taichung City"],
    ]);
    await tap('鼎泰豐');
    await arriveAt('Restaurants/Detail');
}, 240_000);

test('kinds are ORed, extra kinds count, and hotpot with an offer takes two taps', async () => {
    await launchToList();
    expect(chips()).toEqual([
        'All, 5',
        'Chains, 1',
        'Hotpot & BBQ, 2',
        'Well-known, 1',
        'Group brands, 0',
        'Cafés, 1',
        'Other, 1',
    ]);
    await tap('Hotpot & BBQ');
    await expectRows(['老街涮涮屋', '阿明火鍋']);
    await tap('Has an offer now');
    await expectRows(['老街涮涮屋']);
    expect(chips().slice(0, 4)).toEqual(['All, 2', 'Chains, 0', 'Hotpot & BBQ, 1', 'Well-known, 1']);
    await tap('Well-known');
    await expectRows(['老街涮涮屋', '鼎泰豐']);
    await tap('Clear filters');
    await expectRows(byName);
});

test('the sheet counts a draft, and a district belongs to its city', async () => {
    await launchToList();
    await tap('Filters');
    await tap('Free dish');
    await see('Show 1 result');
    await tap('Close');
    await arriveAt('Restaurants/Discover');
    await expectRows(byName);

    await chooseInSheet(['Taipei City', "Da'an"], 'Show 2 results');
    await expectRows(['八號鍋貼', '老街涮涮屋']);
    await tap("Remove Da'an");
    await expectRows(['八號鍋貼', '老街涮涮屋', '鼎泰豐', 'Corner Coffee']);
    await chooseInSheet(['Reset', 'Discount'], 'Show 2 results');
    await expectRows(['老街涮涮屋', '鼎泰豐']);
    expect(rowTexts()[1].slice(-2)).toEqual(['招待小菜', 'Also has a discount']);
});

test('the selection outlives a restart, and the search text does not', async () => {
    await launchToList();
    await tap('Hotpot & BBQ');
    await chooseInSheet(['Taichung City'], 'Show 1 result');
    await type(field, 'zzzz');
    await launchApp();
    await expectRows(['阿明火鍋']);
    await screen.findByLabelText('Remove Taichung City');
});

test('a damaged stored selection is dropped', async () => {
    phone.storage.device = {selection: JSON.stringify({kinds: ['bar']})};
    await launchToList();
});

test('search works in Chinese, and labels near matches as such', async () => {
    await launchToList({language: 'zh-TW'});
    await type('搜尋店名、類型或地區', '台北火锅ㄉㄧ');
    await expectRows(['老街涮涮屋']);
    await type('搜尋店名、類型或地區', '鼎太豐');
    await expectRows(['鼎泰豐']);
    await see('1 筆相近結果');
    await type('搜尋店名、類型或地區', '鼎泰豐');
    await see('1 間餐廳');
    await gone(/沒有完全符合/);
});

test('near matching waits for a pause in typing', async () => {
    await launchToList();
    const Fuse = require('fuse.js');
    const search = jest.spyOn(Fuse.prototype, 'search');
    const input = screen.getByLabelText(field);
    ['corm', 'corme', 'cormer'].forEach(text => fireEvent.changeText(input, text));
    expect(search).not.toHaveBeenCalled();
    await see('Nothing matches “cormer” exactly.');
    expect(new Set(search.mock.calls.map(([pattern]) => pattern))).toEqual(new Set(['cormer']));
    search.mockRestore();
});

test('an empty result clears the filters if they hide the match, and otherwise the words too', async () => {
    await launchToList();
    await tap('Cafés');
    await type(field, '鼎泰豐');
    await see('No restaurants match.');
    await see('Your filters hide 1 restaurant.');
    fireEvent.press(await see('Clear filters'));
    await expectRows(['鼎泰豐']);

    await type(field, 'zzzz');
    await tap('Show all restaurants');
    await expectRows(byName);
    expect(screen.getByLabelText(field).props.defaultValue).toBe('');
});

test('Map shares the kinds and the words, and a kind chosen elsewhere replaces both', async () => {
    await launchToList();
    await type(field, '大安');
    await openTab('map');
    await waitFor(() => expect(screen.getByLabelText(field).props.defaultValue).toBe('大安'));
    await tap('Other');
    await openTab('discover');
    await expectRows(['八號鍋貼']);

    appModule('stores/filters').showOnlyKind('notable');
    await expectRows(['鼎泰豐']);
});
