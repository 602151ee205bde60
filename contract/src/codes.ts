/** The characters of use, card and reset codes: no 0, O, 1, I or L, which people confuse. */
export const codeLetters = 'ABCDEFGHJKMNPQRSTUVWXYZ';
export const codeAlphabet = `${codeLetters}23456789`;

export const cardCodeLength = 12;
export const resetCodeLength = 8;

/** Reads a code as people type it: any width or case, with spaces or any kind of dash. */
export function normalizeCode(typed: string): string {
    return typed
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[\s\-\u200b\u2010-\u2015\u2212\u30fc]/g, '');
}

/** Prints a code in groups of four: K7MP-3XR9-W2TD. */
export function printCode(code: string): string {
    return code.replace(/(.{4})(?=.)/g, '$1-');
}
