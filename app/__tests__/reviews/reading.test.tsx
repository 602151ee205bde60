import {FlashList} from '@shopify/flash-list';

import {
    arriveAt,
    fireEvent,
    goBack,
    gone,
    launchApp,
    openScreen,
    screen,
    see,
    setOnline,
    storePin,
    tap,
    waitFor,
    within,
    withStandin,
} from '../support/app';
import {post, postNote} from './arrange';
import {openDetail, shownRating} from './steps';

const world = withStandin();

const paragraphs = ['　　排了半小時，值得！', '先點鍋底：\n一、麻辣\n二、昆布', '　　下次還要再來。'];

/** Twenty reviews with 87 stars. The oldest alone has one star, and the newest is a food note with photos. */
let restaurant;
let diners;
beforeAll(async () => {
    restaurant = await world.restaurant();
    diners = await Promise.all(Array.from({length: 21}, (_, index) => world.member({displayName: `食客${index}號`})));
    for (const [index, stars] of [1, ...Array(9).fill(4), ...Array(9).fill(5)].entries()) {
        await post(diners[index], restaurant, {stars, text: `這是第 ${index} 則評論的內容。`});
    }
    await postNote(diners[19], restaurant, ['tomato', 'gold', 'teal'], {stars: 5, text: paragraphs.join('\n\n')});
}, 240_000);

const authors = () => screen.queryAllByTestId('review').map(card => within(card).getByText(/^食客\d/).props.children);

/** FlashList reuses rows in any order, so the order is read from its data. */
const listedAuthors = () => screen.UNSAFE_getByType(FlashList).props.data.map(review => review.displayName);

test('87 stars over 20 reviews show as 4.4, with a bar for each star and the newest three', async () => {
    await launchApp();
    await openDetail(restaurant);
    await waitFor(() => expect(shownRating()).toEqual(['4.4', '20 reviews']));
    expect(screen.getByLabelText('5 stars: 10 reviews')).toHaveAccessibilityValue({now: 50});
    expect(screen.getByLabelText('1 star: 1 review')).toHaveAccessibilityValue({now: 5});
    expect(authors()).toEqual(['食客19號', '食客18號', '食客17號']);
}, 240_000);

test('a food note opens from the strip even offline, keeps its paragraphs, and has a gallery', async () => {
    await launchApp();
    await openDetail(restaurant);
    const card = await screen.findByTestId('food-note');
    setOnline(false);
    fireEvent.press(card);
    await arriveAt('Reviews/Read');
    await see('Food note');
    const shown = screen.getAllByText(/./).filter(text => text.props.selectable);
    expect(shown.map(text => text.props.children)).toEqual(paragraphs);

    await tap('Photo 2 of 3');
    await see('2 / 3');
    fireEvent.scroll(screen.getByTestId('photo-pager'), {nativeEvent: {contentOffset: {x: 99_999}}});
    await see('3 / 3');
    await tap('Show photo 1');
    await see('1 / 3');
    await tap('Close');
    await arriveAt('Reviews/Read');
});

test('all reviews filter to food notes or a star, and sort', async () => {
    await launchApp();
    await openDetail(restaurant);
    await tap('See all food notes');
    await arriveAt('Reviews/All');
    await waitFor(() => expect(authors()).toEqual(['食客19號']));
    await tap('1 star');
    await see('No reviews match');
    await tap('Food notes');
    await waitFor(() => expect(authors()).toEqual(['食客0號']));
    await tap('1 star');
    await tap('Lowest');
    await waitFor(() => expect(listedAuthors().slice(0, 2)).toEqual(['食客0號', '食客9號']));
    await tap('Highest');
    await waitFor(() => expect(listedAuthors().slice(0, 2)).toEqual(['食客19號', '食客18號']));
});

test('the second page follows the first, and marks an author who used an offer there', async () => {
    const place = await world.restaurant();
    const [regular] = diners;
    const {redemption} = await regular.call('unlock', {id: (await world.offer(place)).id, body: {}});
    await regular.call('startUse', {id: redemption.id});
    await regular.call('enterPin', {id: redemption.id, body: {pin: storePin}});
    for (const diner of diners) {
        await post(diner, place);
    }
    await launchApp();
    await openScreen('Reviews/All', {restaurantId: place.id});
    await see('食客20號');
    fireEvent.scroll(screen.getByTestId('reviews'), {nativeEvent: {contentOffset: {x: 0, y: 500}}});
    await see('食客0號');
    expect(screen.getAllByText('Used an offer here')).toHaveLength(1);
    expect(listedAuthors()).toEqual(diners.map(diner => diner.member.displayName).reverse());
});

test('a review that was deleted meanwhile says so', async () => {
    const place = await world.restaurant();
    await post(diners[0], place, {text: '這則評論很快就會被刪掉。'});
    await launchApp();
    await openDetail(place);
    await see('這則評論很快就會被刪掉。');
    await diners[0].call('deleteReview', {id: place.id});
    await tap('這則評論很快就會被刪掉。');
    await see('This review is not available');
    await goBack();
    await gone('這則評論很快就會被刪掉。');
});
