import {randomInt} from 'node:crypto';

import {codeAlphabet} from '@restaurant-discount/contract';

/** Securely random text with no bias towards any character. */
export function randomCode(length: number, alphabet: string = codeAlphabet): string {
    let code = '';
    while (code.length < length) {
        code += alphabet[randomInt(alphabet.length)];
    }
    return code;
}
