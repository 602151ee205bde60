import {categories} from '@restaurant-discount/contract';

import {masksHolding} from './masks';
import {spellingsOf, type Word} from './query';
import {prepare, type Rows, type SearchIndex} from './searchIndex';
import {vocabulary} from './vocabulary';

/** A 1 for each row in which something was found. */
export type Hits = Uint8Array;

/** Marks the rows whose kinds or place have a label that passes. Each label is tried once, not once a row. */
export function labelHits(index: SearchIndex, passes: (labels: string) => boolean): Hits {
    const hits = new Uint8Array(index.items.length);
    const kinds = categories.filter(kind => passes(vocabulary().kindLabels[kind]));
    const inPlace = index.places.map(place => passes(place.labels!));
    if (kinds.length > 0 || inPlace.includes(true)) {
        const inKinds = masksHolding(categories, kinds);
        for (let row = 0; row < hits.length; row++) {
            hits[row] = inKinds[index.kinds[row]!] || inPlace[index.place[row]!] ? 1 : 0;
        }
    }
    return hits;
}

/** A part is found anywhere in a name or a Chinese label, but only at the start of an English label's word. */
export function exactHits(index: SearchIndex, part: string): Hits {
    prepare(index);
    const {lines, rowAt} = index.text!;
    const spellings = spellingsOf(part);
    const inLabel = spellings.map(spelling => (/^[a-z]/.test(spelling) ? ` ${spelling}` : spelling));
    const hits = labelHits(index, labels => inLabel.some(spelling => labels.includes(spelling)));
    for (const spelling of spellings) {
        for (let at = lines.indexOf(spelling); at >= 0; at = lines.indexOf(spelling, at + spelling.length)) {
            hits[rowAt[at]!] = 1;
        }
    }
    return hits;
}

/** The rows that every word hits, in the order given. */
export function keepMatching(rows: Rows, words: Word[], hitsOf: (part: string) => Hits): Rows {
    const keep = (left: Rows, part: string): Rows => {
        const hits = left.length > 0 ? hitsOf(part) : [];
        return left.filter(row => hits[row]);
    };
    return words.reduce((left, readings) => {
        const found = readings.map(parts => parts.reduce(keep, left)).filter(matches => matches.length > 0);
        if (found.length < 2) {
            return found[0] ?? [];
        }
        const inAny = new Set(found.flat());
        return left.filter(row => inAny.has(row));
    }, rows);
}

export function exactMatches(index: SearchIndex, rows: Rows, words: Word[]): Rows {
    return keepMatching(rows, words, part => exactHits(index, part));
}
