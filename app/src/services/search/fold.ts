import {Converter, type ConverterFunction} from 'opencc-js/t2cn';

/** Zhuyin letters and tone marks. They stand in the field while a character is composed, so neither side keeps them. */
const zhuyin = /[\u3105-\u312f\u31a0-\u31bf\u02c7\u02c9-\u02cb\u02d9]/;
const marks = /[\u0300-\u036f\ufe00-\ufe0f]/g;
const separators = /[\s,;/|_()[\]、。「」『』【】〈〉《》]/g;
/** Punctuation and symbols, which people leave out: Mo-Mo is typed as momo, and Da'an as daan. */
const punctuation = /[!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u2000-\u206f\u2500-\u25ff\u3003\u3014-\u301f\u30fb]/g;

let toSimplified: ConverterFunction | undefined;

function simplify(text: string): string {
    toSimplified ??= Converter({from: 'tw', to: 'cn'});
    // Twice, since a few results convert again: 麼 gives 么, which gives 幺.
    return toSimplified(toSimplified(text));
}

const foldedCharacters = new Map<string, string>();

function foldNewCharacter(character: string): string {
    const plain = zhuyin.test(character) ? '' : character.normalize('NFKD').toLowerCase();
    const folded = simplify(plain.replace(marks, '').replace(separators, ' ').replace(punctuation, ''));
    foldedCharacters.set(character, folded);
    return folded;
}

/**
 * Removes the differences that a search ignores: width, case, accents, punctuation, 臺/台, traditional/simplified.
 * It works one character at a time, so any part of a name folds to a part of the folded name, which converting
 * whole phrases would not promise. That also lets each character be worked out once.
 */
export function fold(text: string): string {
    let folded = '';
    for (const character of text) {
        folded += foldedCharacters.get(character) ?? foldNewCharacter(character);
    }
    return folded;
}

/** A name as it is searched. A space stays only before a Latin word, so that "tea" is not found in Cute Apple. */
export function foldName(name: string): string {
    return fold(name).replace(/ +(?![a-z])/g, '');
}
