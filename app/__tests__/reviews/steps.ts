import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {answerAlert, arriveAt, fireEvent, openScreen, screen, tap, type, within} from '../support/app';
import {picker} from '../support/doubles/pictures';

export const words = '湯頭濃郁，肉片也很新鮮，下次還要再來。';

export async function openDetail(restaurant) {
    await openScreen('Restaurants/Detail', {restaurantId: restaurant.id});
    await arriveAt('Restaurants/Detail');
}

export async function openWrite(restaurant) {
    await openScreen('Reviews/Write', {restaurantId: restaurant.id});
    await arriveAt('Reviews/Write');
    await screen.findByLabelText('Your review');
}

export async function fill(stars, text) {
    await tap(stars === 1 ? '1 star' : `${stars} stars`);
    await type('Your review', text);
}

/** What the uncontrolled text field was opened with. */
export const openedText = () => screen.getByLabelText('Your review').props.defaultValue;

export async function switchFoodNote(on) {
    fireEvent(await screen.findByLabelText('Post as a food note'), 'valueChange', on);
}

export async function addPhotos(...paths) {
    picker.paths = paths;
    await tap('Add photos');
    await answerAlert('Choose from library');
}

/** The average and the count, as the summary shows them. */
export function shownRating() {
    const summary = within(screen.getByTestId('rating-summary'));
    return [summary.getByText(/^\d\.\d$/), summary.getByText(/^\d+ reviews?$/)].map(text => text.props.children);
}

export async function savedReview(diner, restaurant) {
    return (await diner.call('restaurant', {id: restaurant.id})).myReview;
}

/** Call it once in a file. Returns a function that writes a file for the picker, and gives its path. */
export function withFiles() {
    const folder = mkdtempSync(path.join(tmpdir(), 'photos-'));
    afterAll(() => rmSync(folder, {recursive: true}));
    return (name, bytes) => {
        writeFileSync(path.join(folder, name), bytes);
        return path.join(folder, name);
    };
}
