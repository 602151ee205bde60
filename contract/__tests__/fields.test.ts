import fc from 'fast-check';

import {
    averageRating,
    checkInput,
    countCharacters,
    describeProblem,
    endOfTaipeiDay,
    normalizeCode,
    printCode,
    routes,
    summarizeRating,
    taipeiDay,
} from '../src';

const review = text => checkInput(routes.writeReview.body, {stars: 4, text});

describe('review text', () => {
    it('is counted without Intl.Segmenter', () => {
        const segmenter = Intl.Segmenter;
        delete Intl.Segmenter;
        jest.isolateModules(() => expect(require('../src').countCharacters(' 👨‍👩‍👧‍👦🇹🇼é ')).toBe(3));
        Intl.Segmenter = segmenter;
    });

    it('is too short at five emoji or nine characters', () => {
        expect(review('😋😋😋😋😋').fields).toEqual({text: 'too_short:10'});
        expect(countCharacters('好吃又便宜服務很好')).toBe(9);
        expect(review('好吃又便宜服務很好').fields).toEqual({text: 'too_short:10'});
    });

    it('takes 999 characters and a family emoji, and no more', () => {
        expect(review(`${'好'.repeat(999)}👨‍👩‍👧‍👦`).fields).toBeUndefined();
        expect(review('好'.repeat(1001)).fields).toEqual({text: 'too_long:1000'});
    });

    it('has a cap behind the count', () => {
        expect(review(`very good${' a'}${'\u0301'.repeat(20_000)}`).fields).toEqual({text: 'too_long:1000'});
    });

    it('is kept as written', () => {
        const text = '\u3000\u3000第一段，很好吃。\n\n第二段！ ';
        expect(review(text).value.text).toBe(text);
    });

    it.each(['ten letters\0', 'ten letters\ud83d', '\ude0bten letters'])('refuses what cannot be stored: %j', text => {
        expect(review(text).fields).toEqual({text: 'bad_characters'});
    });
});

describe.each([
    ['register', 'displayName'],
    ['editMe', 'displayName'],
    ['createRestaurant', 'name'],
    ['editRestaurant', 'address'],
    ['editRestaurant', 'phone'],
    ['createOffer', 'title'],
    ['createCampaign', 'title'],
    ['createCards', 'batch'],
])('the one line of %s, %s', (route, field) => {
    const check = text => checkInput(routes[route].body.entries[field], text);

    it('has a space for a pasted line break, and keeps joined emoji', () => {
        expect(check(' 101\r\n號\t👨‍👩‍👧\n').value).toBe('101 號 👨‍👩‍👧');
    });

    it.each(['\x1b[31m101', '101\x7f', '101\x9b'])('refuses a control character (%#)', text => {
        expect(Object.values(check(text).fields)).toEqual(['bad_characters']);
    });
});

it('takes no control character in an e-mail or a link', () => {
    expect(checkInput(routes.issueResetCode.body, {email: 'a\x1b@example.com'}).fields).toEqual({email: 'bad_email'});
    const {fields} = checkInput(routes.editRestaurant.body, {bookingUrl: 'https://example.com/\x1b'});
    expect(fields).toEqual({bookingUrl: 'bad_link'});
});

it('names each bad field with its problem', () => {
    const {fields} = checkInput(routes.register.body, {email: 'nobody', password: 'short'});
    expect(fields).toEqual({email: 'bad_email', password: 'too_short:8', displayName: 'required'});
    expect(describeProblem(fields.password)).toBe('needs at least 8 characters');
});

it('refuses an overlong list by its length alone', () => {
    const photoUrls = Array(100_000).fill(7);
    const {fields} = checkInput(routes.writeReview.body, {stars: 4, text: 'ten letters', photoUrls});
    expect(fields).toEqual({photoUrls: 'too_many:6'});
});

it('reads a card code in any width, case and grouping', () => {
    expect(normalizeCode('ｋ７ｍｐ－３ｘｒ９－ｗ２ｔｄ ')).toBe('K7MP3XR9W2TD');
    expect(printCode('K7MP3XR9W2TD')).toBe('K7MP-3XR9-W2TD');
});

it('ends a Taipei day at 16:00 UTC', () => {
    expect(taipeiDay(new Date('2027-03-31T15:59:59Z'))).toBe('2027-03-31');
    expect(taipeiDay(new Date('2027-03-31T16:00:00Z'))).toBe('2027-04-01');
    expect(endOfTaipeiDay('2027-03-31').toISOString()).toBe('2027-03-31T16:00:00.000Z');
});

it('rounds a rating half up to one decimal', () => {
    expect(averageRating(87, 20)).toBe(4.4);
    expect(summarizeRating([1, 0, 0, 1, 1])).toEqual({ratingAvg: 3.3, ratingCount: 3});
    expect(summarizeRating([0, 0, 0, 0, 0])).toEqual({ratingAvg: null, ratingCount: 0});
    fc.assert(
        fc.property(fc.array(fc.integer({min: 1, max: 5}), {minLength: 1, maxLength: 200}), stars => {
            const sum = stars.reduce((total, star) => total + star, 0);
            const twiceTheError = 2 * (Math.round(averageRating(sum, stars.length) * 10) * stars.length - sum * 10);
            expect(twiceTheError).toBeGreaterThan(-stars.length);
            expect(twiceTheError).toBeLessThanOrEqual(stars.length);
        }),
        {seed: 1},
    );
});
