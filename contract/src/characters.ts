import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Counts what a person sees, after trimming. It needs no Intl.Segmenter, which Hermes lacks. */
export function countCharacters(text: string): number {
    return countGraphemes(text.trim());
}
