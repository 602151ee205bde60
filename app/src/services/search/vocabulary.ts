import {categories, type Category, categoryLabels, cities, placeName} from '@restaurant-discount/contract';

import {fold} from './fold';

/** Words that mean the same to a diner, so that the language of the search does not change its result. */
const sameWords = [
    ['火鍋', 'hotpot', 'hot pot'],
    ['燒烤', 'bbq', 'barbecue'],
    ['咖啡', 'cafe', 'coffee'],
];

/** Other ways to write an English label. */
const otherLabels: Partial<Record<Category, string>> = {hotpot_bbq: 'hot pot barbecue', notable: 'well known'};

interface Vocabulary {
    /** The folded labels of each kind, in both languages. */
    kindLabels: Record<Category, string>;
    /** Every folded Chinese city and district name, with and without its suffix. */
    placeWords: Set<string>;
    longestPlaceWord: number;
    sameWords: string[][];
}

/** Labels as one text in which a space starts every word. */
function labelText(labels: string[]): string {
    return fold(` ${labels.join(' ')}`);
}

function buildVocabulary(): Vocabulary {
    const names = cities.flatMap(city => [city.name, ...city.districts.map(district => district.name)]).map(fold);
    // 大安區 is also typed as 大安, but 東區 never as 東.
    const words = [...names, ...names.filter(name => name.length > 2).map(name => name.slice(0, -1))];
    const labelsOf = (kind: Category): string =>
        labelText([...Object.values(categoryLabels[kind]), otherLabels[kind] ?? '']);
    return {
        kindLabels: Object.fromEntries(categories.map(kind => [kind, labelsOf(kind)])) as Record<Category, string>,
        placeWords: new Set(words),
        longestPlaceWord: Math.max(...words.map(word => word.length)),
        sameWords: sameWords.map(group => group.map(fold)),
    };
}

let built: Vocabulary | undefined;

/** Built on first use, so that showing the list does not wait for the script tables. */
export function vocabulary(): Vocabulary {
    return (built ??= buildVocabulary());
}

/** The folded names of a city and its district, in both languages. */
export function placeLabels(city: string, district: string): string {
    return labelText([city, district, placeName('en', city, district)]);
}
