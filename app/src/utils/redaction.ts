const secretShapes = [
    // E-mail addresses
    /[^\s@"'<>]+@[^\s@"'<>]+/g,
    // Whatever follows the name of a secret
    /\b\w*(?:password|pin|token|code|authorization)["']?\s*[:=]\s*(?:"(?:[^"\\]|\\.)*"|'[^']*'|[^,&}\n]+)/gi,
    // Tokens
    /[\w.~+/=-]{32,}/g,
    // Card and reset codes, printed or not
    /\b[a-z\d]{4}(?:-[a-z\d]{4}){1,2}\b/gi,
    /\b(?:[A-Z\d]{4}){2,3}\b/g,
    // PINs
    /\b\d{4}\b/g,
];

/** Blanks out whatever in an error's text looks like a secret. */
export function redact(text: string): string {
    return secretShapes.reduce((rest, shape) => rest.replace(shape, '[redacted]'), text.slice(0, 2000));
}
