import {exactMatches} from '../../src/services/search/exact';
import {fold} from '../../src/services/search/fold';
import {nearMatches} from '../../src/services/search/near';
import {parseQuery} from '../../src/services/search/query';
import {indexCatalogue, prepare} from '../../src/services/search/searchIndex';
import {item, shown} from './catalogue';

const daan = {city: '臺北市', district: '大安區'};
const items = [
    item('阿明火鍋', {category: 'chain'}),
    item('八號鍋貼', daan),
    item('老街涮涮屋', {category: 'hotpot_bbq', ...daan}),
    item('臺北老街麻辣鍋', {category: 'notable'}),
    item('鼎泰豐', {category: 'notable', ...daan}),
    item('Café Luna'),
    item('Corner Coffee', {city: '臺中市', district: '東區'}),
    item('Mo-Mo 牧場'),
    item('Cute Apple'),
    item('阿嬤ㄟ豆花'),
];
const hotpot = ['阿明火鍋', '老街涮涮屋'];
const inDaan = ['八號鍋貼', '老街涮涮屋', '鼎泰豐'];

describe('the exact pass', () => {
    test.each([
        ['火鍋', hotpot],
        ['火锅', hotpot],
        ['hotpot', hotpot],
        ['Hot Pot', hotpot],
        ['台北 麻辣', ['臺北老街麻辣鍋']],
        ['台北麻辣', ['臺北老街麻辣鍋']],
        ['麻辣　臺北', ['臺北老街麻辣鍋']],
        ['大安 火鍋', ['老街涮涮屋']],
        ['大安火鍋', ['老街涮涮屋']],
        ['火鍋大安', ['老街涮涮屋']],
        ['台北市大安區火鍋', ['老街涮涮屋']],
        ['大安hotpot', ['老街涮涮屋']],
        ['阿明，火鍋', ['阿明火鍋']],
        ['daan bbq', ['老街涮涮屋']],
        ['Da’an District, Taipei', inDaan],
        ['台中東區', ['Corner Coffee']],
        ['阿明火ㄍㄨㄛ', ['阿明火鍋']],
        ['阿明ㄏㄨㄛˇ', ['阿明火鍋']],
        ['阿明ㄉㄜ˙火鍋', ['阿明火鍋']],
        ['阿嬤ㄟ豆花', ['阿嬤ㄟ豆花']],
        ['ＣＡＦＥ luna', ['Café Luna']],
        ['ＣＡＦＥ', ['Café Luna', 'Corner Coffee']],
        ['momo', ['Mo-Mo 牧場']],
        ['Mo-Mo牧場', ['Mo-Mo 牧場']],
        ['well known', ['臺北老街麻辣鍋', '鼎泰豐']],
        ['知名', ['臺北老街麻辣鍋', '鼎泰豐']],
        ['阿明 鍋貼', []],
        ['火鍋八號', []],
        ['tea', []],
        ['the', []],
        ['鼎太豐', []],
        ['cofee', []],
    ])('%s finds %j', (query, names) => {
        expect(shown(items, query)).toEqual(names);
    });

    test.each(['', '  ', 'ㄏㄨㄛˇ', '.*', '\\(['])('%j hides nothing', query => {
        expect(shown(items, query)).toHaveLength(items.length);
    });

    test('an empty catalogue has no matches', () => {
        expect([shown([], '火鍋'), shown([], '鼎太豐', {}, nearMatches)]).toEqual([[], []]);
    });
});

describe('near matches', () => {
    test.each([
        ['鼎太豐', ['鼎泰豐']],
        ['鼎太丰', ['鼎泰豐']],
        ['大安鼎太豐', ['鼎泰豐']],
        ['高雄 鼎太豐', []],
        ['cofee', ['Corner Coffee']],
        ['hotpt', ['老街涮涮屋']],
        ['tapei 鍋貼', ['八號鍋貼']],
        ['臺菜', []],
        ['tea', []],
        ['披薩專賣店', []],
    ])('%s is near %j', (query, names) => {
        expect(shown(items, query, {}, nearMatches)).toEqual(names);
    });

    test('the nearest comes first', () => {
        const rivals = [item('Ristorant'), item('Restaurant')];
        expect(shown(rivals, 'restorant', {}, nearMatches)).toEqual(['Ristorant', 'Restaurant']);
        expect(shown(rivals, 'resturant', {}, nearMatches)).toEqual(['Restaurant', 'Ristorant']);
    });
});

test('every Chinese character folds to one that folds no further', () => {
    const all = Array.from({length: 0x9fff - 0x4e00}, (_, at) => String.fromCharCode(0x4e00 + at)).join('');
    expect(fold(fold(all))).toBe(fold(all));
    expect(fold('臺灣麵麪裡裏')).toBe('台湾面面里里');
});

describe('the index', () => {
    test('folds nothing until asked, and a search finishes what the slices left', () => {
        const index = indexCatalogue(items);
        expect(exactMatches(index, index.byName, parseQuery(''))).toHaveLength(items.length);
        expect(index.names).toEqual([]);
        expect(prepare(index, 3)).toBe(false);
        expect(index.names).toHaveLength(3);
        expect(exactMatches(index, index.byName, parseQuery('豆花'))).toEqual([9]);
    });

    test('takes the names that an earlier catalogue folded', () => {
        const index = indexCatalogue([item('鼎泰豐'), item('新開幕')], new Map([['鼎泰豐', 'remembered']]));
        prepare(index);
        expect(index.names).toEqual(['remembered', '新开幕']);
    });
});
