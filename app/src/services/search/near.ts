import Fuse from 'fuse.js';

import {exactHits, type Hits, keepMatching, labelHits} from './exact';
import type {Word} from './query';
import type {Rows, SearchIndex} from './searchIndex';

/** One wrong character in three. */
const threshold = 0.34;
/** Fuse cuts a longer pattern into pieces and accepts a match on any one of them. */
const longestPattern = 32;

/** Whether a text has enough of a word's characters to be near it. This spares Fuse nearly every name. */
function couldBeNear(part: string, mistakes: number): (text: string) => boolean {
    const characters = part.split('');
    return text => {
        let missing = 0;
        for (let at = 0; at < characters.length && missing <= mistakes; at++) {
            missing += text.includes(characters[at]!) ? 0 : 1;
        }
        return missing <= mistakes;
    };
}

/** How far each text that is near a word lies from it, from 0 to 1. */
function scoresOf(part: string, texts: string[]): Map<string, number> {
    const mistakes = Math.floor(part.length * threshold);
    // Any three Latin letters are one mistake away from half of all English names.
    if (mistakes === 0 || part.length > longestPattern || /^[a-z0-9]{3}$/.test(part)) {
        return new Map();
    }
    const candidates = [...new Set(texts.filter(couldBeNear(part, mistakes)))];
    const fuse = new Fuse(candidates, {
        threshold,
        includeScore: true,
        ignoreLocation: true,
        ignoreFieldNorm: true,
        shouldSort: false,
        // Both sides are folded already.
        isCaseSensitive: true,
    });
    return new Map(fuse.search(part).map(result => [result.item, result.score ?? 0]));
}

/** English label words of about a word's length: "hotpt" is near "hotpot", but "ther" is not near "other". */
function labelIsNear(part: string, labels: string): boolean {
    const words = labels.split(' ').filter(word => word[0] === part[0] && Math.abs(word.length - part.length) < 2);
    return words.length > 0 && scoresOf(part, words).size > 0;
}

/** The rows in which every word is found or nearly found: the nearest first, then in the order given. */
export function nearMatches(index: SearchIndex, rows: Rows, words: Word[]): Rows {
    const distances = new Float64Array(index.items.length);

    function nearHits(part: string): Hits {
        const exact = exactHits(index, part);
        const scores = scoresOf(part, index.names);
        const byLabel = labelHits(index, labels => labelIsNear(part, labels));
        return exact.map((hit, row) => {
            const score = hit ? 0 : (scores.get(index.names[row]!) ?? (byLabel[row] ? threshold : undefined));
            distances[row]! += score ?? 0;
            return score === undefined ? 0 : 1;
        });
    }

    return keepMatching(rows, words, nearHits)
        .map((row, order) => ({row, order}))
        .sort((a, b) => distances[a.row]! - distances[b.row]! || a.order - b.order)
        .map(({row}) => row);
}
