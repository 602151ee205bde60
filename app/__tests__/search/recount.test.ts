import {categories, categoryLabels, offerKinds} from '@restaurant-discount/contract';
import fc from 'fast-check';

import {byDistance, metresBetween} from '../../src/services/search/distance';
import {exactMatches} from '../../src/services/search/exact';
import {parseQuery} from '../../src/services/search/query';
import {indexCatalogue} from '../../src/services/search/searchIndex';
import {countForSheet, select} from '../../src/services/search/select';
import {item, shown} from './catalogue';

const runs = {seed: 5, numRuns: 300};
const places = [
    {city: '臺北市', district: '大安區'},
    {city: '臺北市', district: '中正區'},
    {city: '臺中市', district: '大安區'},
    {city: '基隆市', district: '中正區'},
];
/** Each word as the catalogue writes it, then as people also type it. */
const spellings = [
    ['火鍋', '火锅', 'ＨｏｔＰｏｔ'],
    ['麵', '面', '麵ㄍㄨ'],
    ['臺北', '台北'],
    ['大安', '大安ㄑ'],
    ['連鎖', '连锁'],
    ['Luna', 'LÚNA'],
    ['老街'],
];

const position = fc.record({
    lat: fc.double({min: 22, max: 25, noNaN: true}),
    lng: fc.double({min: 120, max: 122, noNaN: true}),
});
const anyItem = fc
    .tuple(
        fc.array(fc.constantFrom(...spellings.map(([written]) => written)), {minLength: 1, maxLength: 3}),
        fc.constantFrom(...places),
        position,
        fc.record({
            category: fc.constantFrom(...categories),
            extraCategories: fc.subarray([...categories], {maxLength: 2}),
            offerKinds: fc.subarray([...offerKinds]),
        }),
    )
    .map(([words, ...fields]) => item(words.join(''), Object.assign({}, ...fields)));
const anyItems = fc.array(anyItem, {maxLength: 60, size: 'max'});
const anyWords = fc.array(
    fc.constantFrom(...spellings.flatMap(group => group.map(typed => ({written: group[0], typed})))),
    {maxLength: 2},
);
const anySelection = fc
    .record({
        kinds: fc.subarray([...categories], {maxLength: 3}),
        city: fc.constantFrom(null, '臺北市', '臺中市'),
        districts: fc.subarray(['大安區', '中正區']),
        offerKinds: fc.subarray([...offerKinds]),
        offerNow: fc.boolean(),
    })
    .map(selection => (selection.city ? selection : {...selection, districts: []}));

function recount(items, words, selection) {
    const anyOf = (chosen, held) => chosen.length === 0 || chosen.some(value => held.includes(value));
    return items.filter(one => {
        const kinds = [one.category, ...one.extraCategories];
        const texts = [one.name, one.city, one.district, ...kinds.map(kind => categoryLabels[kind]['zh-TW'])];
        return (
            words.every(({written}) => texts.some(text => text.includes(written))) &&
            anyOf(selection.kinds, kinds) &&
            (!selection.city || one.city === selection.city) &&
            anyOf(selection.districts, [one.district]) &&
            anyOf(selection.offerKinds, one.offerKinds) &&
            (!selection.offerNow || one.offerKinds.length > 0)
        );
    });
}

test('the rows and every count equal a plain recount', () => {
    fc.assert(
        fc.property(anyItems, anyWords, anySelection, (items, words, selection) => {
            const index = indexCatalogue(items);
            const matches = exactMatches(index, index.byName, parseQuery(words.map(({typed}) => typed).join(' ')));
            const count = change => recount(items, words, {...selection, ...change}).length;
            const inCity = items.filter(({city}) => city === selection.city);

            expect(select(index, matches, selection)).toEqual({
                items: recount(items, words, selection),
                kindCounts: {
                    all: count({kinds: []}),
                    ...Object.fromEntries(categories.map(kind => [kind, count({kinds: [kind]})])),
                },
            });
            expect(countForSheet(index, matches, selection)).toEqual({
                total: count({}),
                cities: new Map(items.map(({city}) => [city, count({city, districts: []})])),
                districts: new Map(inCity.map(({district}) => [district, count({districts: [district]})])),
                offers: {
                    any: count({offerKinds: [], offerNow: true}),
                    ...Object.fromEntries(offerKinds.map(kind => [kind, count({offerKinds: [kind]})])),
                },
            });
        }),
        runs,
    );
});

test('any part of any name finds it', () => {
    const unit = fc.constantFrom(...'臺台北市大安區乾隆麼著ㄟé Ａ1-（&ベ😋hotp', 'hot pot');
    const name = fc.array(unit, {minLength: 1, maxLength: 10});
    fc.assert(
        fc.property(name, fc.nat(9), fc.nat(10), (units, from, length) => {
            expect(shown([item(units.join(''))], units.slice(from, from + length).join(''))).toHaveLength(1);
        }),
        {...runs, numRuns: 2000},
    );
});

test('distance order is a stable sort by metres', () => {
    fc.assert(
        fc.property(anyItems, position, (items, from) => {
            const index = indexCatalogue(items);
            const metres = row => Math.round(metresBetween(from, items[row]));
            expect(byDistance(index, from)).toEqual([...index.byName].sort((a, b) => metres(a) - metres(b)));
        }),
        runs,
    );
});

test('a degree of latitude is 111.2 km, and one of longitude at 25° north is 100.8 km', () => {
    expect(metresBetween({lat: 24, lng: 121}, {lat: 25, lng: 121}) / 1000).toBeCloseTo(111.2, 1);
    expect(metresBetween({lat: 25, lng: 121}, {lat: 25, lng: 122}) / 1000).toBeCloseTo(100.8, 1);
});
