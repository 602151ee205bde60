import {textLimits} from '@restaurant-discount/contract';

import {fold} from './fold';
import {vocabulary} from './vocabulary';

/** One typed word, as the ways to read it. It matches when all the parts of any one reading match. */
export type Word = string[][];

function placeAt(word: string, start: number): string | undefined {
    const {placeWords, longestPlaceWord} = vocabulary();
    for (let length = longestPlaceWord; length > 1; length--) {
        const part = word.slice(start, start + length);
        if (placeWords.has(part)) {
            return part;
        }
    }
    return undefined;
}

/** Cuts a word around the place names in it: 台北大安火鍋 gives 台北, 大安 and 火鍋. */
function cutAtPlaces(word: string): string[] {
    for (let start = 0; start < word.length; start++) {
        const place = placeAt(word, start);
        if (place) {
            return [word.slice(0, start), place, ...cutAtPlaces(word.slice(start + place.length))].filter(Boolean);
        }
    }
    return [word];
}

/** A Latin word ends where Chinese starts, with or without a space. "Hot pot" is one word. */
const typedWord = /hot pot\b|[a-z0-9]*[a-z][a-z0-9]*|[^ a-z]+/g;

/** The words of a search. There are none when it holds only spaces, punctuation or Zhuyin. */
export function parseQuery(query: string): Word[] {
    const folded = fold(query.slice(0, textLimits.search.max));
    return [...new Set(folded.match(typedWord))].map(word => {
        const parts = cutAtPlaces(word);
        return parts.length > 1 ? [[word], parts] : [[word]];
    });
}

/** A folded word and those that mean the same. */
export function spellingsOf(part: string): string[] {
    return vocabulary().sameWords.find(group => group.includes(part)) ?? [part];
}
