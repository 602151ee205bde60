export interface PhoneNumber {
    /** As it is written within Taiwan: 082-324931 #12. */
    shown: string;
    link: string;
}

const numberPattern =
    /(\+?(?:886[ -]*)?(?:\(\+?\d{1,4}\)[ -]*)?\d[\d .-]*\d)(?:[ ,(]*(?:#|分機|轉|ext\.?|x)[ :]*(\d+))?/gi;

/** The space between a whole number and the next, when nothing else parts them. */
const gapPattern = /((?:^|[^\d -])[ -]*(?:886(?:[ -]*\d){8}|(?!886)\d(?:[ -]*\d){8})\d?) +(?=0\d|886)/g;

function digitsOf(text: string): string {
    return text.replace(/\D/g, '');
}

/** A local number may begin with 886 too, but it has eight digits at most. */
function hasCountryCode(written: string): boolean {
    return /^886\d{7}/.test(digitsOf(written));
}

function toNational(written: string): string {
    return hasCountryCode(written) ? written.replace(/^[+(]*886[ ()-]*0?/, '0').replace(/\) */, '-') : written;
}

function toDialled(written: string): string {
    const digits = digitsOf(toNational(written));
    // The country code lets a visitor's phone dial it too, but a toll-free number takes none.
    if (hasCountryCode(written) && !/^080/.test(digits)) {
        return `+886${digits.slice(1)}`;
    }
    return /^\(?\+(?!886)/.test(written) ? `+${digits}` : digits;
}

/** The numbers in a phone field, as restaurants publish them: with 886, extensions, full width, or several in one. */
export function readPhoneNumbers(field: string | null): PhoneNumber[] {
    const text = (field ?? '')
        .normalize('NFKC')
        .replace(/[‐-―−]/g, '-')
        .replace(/\(0\)/g, '')
        .replace(gapPattern, '$1/');
    const numbers = new Map<string, PhoneNumber>();
    let first = '';
    for (const [, found = '', extension] of text.matchAll(numberPattern)) {
        const digits = digitsOf(found);
        if (digits.length >= (first ? 5 : 3)) {
            // A later number often leaves out the area code of the first.
            const missing = /^[(]?[+0]/.test(found) || hasCountryCode(found) ? 0 : first.length - digits.length;
            const area = first.slice(0, Math.max(0, missing));
            const written = area.length > 1 ? `${area}-${found}` : area + found;
            first ||= digitsOf(toNational(written));
            // Both systems' dialers pause at a comma.
            const link = `tel:${toDialled(written)}${extension ? `,${extension}` : ''}`;
            numbers.set(link, {shown: toNational(written) + (extension ? ` #${extension}` : ''), link});
        }
    }
    return [...numbers.values()];
}
