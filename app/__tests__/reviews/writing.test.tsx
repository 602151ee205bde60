import {
    answerAlert,
    arriveAt,
    goBack,
    gone,
    launchApp,
    password,
    phone,
    pullToRefresh,
    screen,
    see,
    tap,
    type,
    waitFor,
    within,
    withStandin,
} from '../support/app';
import {post} from './arrange';
import {fill, openDetail, openedText, openWrite, savedReview, shownRating, words} from './steps';

const world = withStandin();

const writes = () => phone.calls.filter(call => call.method === 'PUT');

async function seeInDiscover(name, average, count) {
    await within(await screen.findByRole('button', {name})).findByLabelText(`${average} out of 5 stars, ${count}`);
}

test('acceptance 9: four stars after two make 3.0, on Detail and in Discover', async () => {
    const restaurant = await world.restaurant({name: '三點零食堂'});
    await post(await world.member(), restaurant, {stars: 2});
    await launchApp({as: await world.member()});
    await tap('三點零食堂');
    await tap('Write review');
    await fill(4, words);
    await see('Good');
    await tap('Save');

    await arriveAt('Restaurants/Detail');
    expect(shownRating()).toEqual(['3.0', '2 reviews']);
    await see('Your review');
    await see(words);
    await goBack();
    await seeInDiscover('三點零食堂', '3.0', '2 reviews');
}, 240_000);

test('characters are counted as a person sees them, with no Intl.Segmenter', async () => {
    expect(Intl.Segmenter).toBeUndefined();
    const [diner, restaurant] = [await world.member(), await world.restaurant()];
    await launchApp({as: diner});
    await openWrite(restaurant);
    await see('At least 10 characters');

    await fill(5, '😋😋😋😋😋');
    await see('5 more characters');
    await tap('Save');
    await see('Use at least 10 characters.');
    await type('Your review', '  好吃又便宜服務很好\n');
    await see('1 more character');
    const longest = `${'好'.repeat(999)}👨‍👩‍👧‍👦`;
    await type('Your review', `${longest}好`);
    await see('1 character too many');
    await tap('Save');
    await see('Use at most 1000 characters.');
    expect(writes()).toEqual([]);

    await type('Your review', longest);
    await see('1,000 / 1,000');
    // Writing to the field would break a Zhuyin composition.
    expect(screen.getByLabelText('Your review').props).toMatchObject({defaultValue: ''});
    expect(screen.getByLabelText('Your review').props.value).toBeUndefined();
    await tap('Save');
    await arriveAt('Restaurants/Discover');
    expect((await savedReview(diner, restaurant)).text).toBe(longest);
});

test('missing stars and a refused word are named, and the mended text is shown exactly as typed', async () => {
    await (await world.admin()).call('setRefusedWords', {body: {words: ['黑店']}});
    await launchApp({as: await world.member()});
    await openDetail(await world.restaurant());
    await see('Eaten here? Be the first to say how it was.');
    await tap('Write review');
    await type('Your review', '這根本是一家黑店，不要來。');
    await tap('Save');
    await see('Choose 1 to 5 stars.');

    await tap('1 star');
    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName('1 star');
    await tap('Save');
    await see('“黑店” is not allowed. Please reword it.');

    const text = "<b>好吃</b>, 'x'; =1+1 很推薦";
    await type('Your review', text);
    await tap('Save');
    await arriveAt('Restaurants/Detail');
    await see(text);
});

test('a guest signs in, comes back to the review that they already have, edits it and deletes it', async () => {
    const [diner, restaurant] = [await world.member(), await world.restaurant()];
    await post(diner, restaurant, {stars: 2, text: words});
    await launchApp();
    await openDetail(restaurant);
    await tap('Write review');
    await type('E-mail', diner.member.email);
    await type('Password', password);
    await tap('Sign in');
    await arriveAt('Reviews/Write');
    await waitFor(() => expect(openedText()).toBe(words));

    await tap('5 stars');
    await tap('Save');
    await arriveAt('Restaurants/Detail');
    expect(shownRating()).toEqual(['5.0', '1 review']);
    await see(/· edited$/);

    await tap('Delete your review');
    await answerAlert('Cancel');
    expect(await savedReview(diner, restaurant)).not.toBeNull();
    await tap('Delete your review');
    await answerAlert('Delete');
    await gone(words);
    await see('No ratings yet');
    expect(await savedReview(diner, restaurant)).toBeNull();
});

test('hiding, deleting an account and unhiding move the average alike on Detail and in Discover', async () => {
    const restaurant = await world.restaurant({name: '起起落落小館'});
    const leaver = await world.member();
    await post(leaver, restaurant, {stars: 5});
    await post(await world.member(), restaurant, {stars: 4});
    const {id} = await post(await world.member(), restaurant, {stars: 1});
    const moderate = async hidden => (await world.admin()).call('moderateReview', {id, body: {hidden}});
    await launchApp();

    for (const [change, average, count] of [
        [() => {}, '3.3', '3 reviews'],
        [() => moderate(true), '4.5', '2 reviews'],
        [() => leaver.call('deleteMe'), '4.0', '1 review'],
        [() => moderate(false), '2.5', '2 reviews'],
    ]) {
        await change();
        await pullToRefresh();
        await seeInDiscover('起起落落小館', average, count);
        await tap('起起落落小館');
        await waitFor(() => expect(shownRating()).toEqual([average, count]));
        await goBack();
        await arriveAt('Restaurants/Discover');
    }
});

test('a closed restaurant says why nothing can be saved', async () => {
    const restaurant = await world.restaurant();
    await (await world.admin()).call('closeRestaurant', {id: restaurant.id});
    await launchApp({as: await world.member()});
    await openWrite(restaurant);
    await see(/^This restaurant is closed/);
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});
