import assert from 'node:assert/strict';
import path from 'node:path';

import {XMLValidator} from 'fast-xml-parser';

import {ROOT, read} from './project';

/** The text of a well-formed XML file, without its comments. */
export function readXml(file: string): string {
    const text = read(file);
    const verdict = XMLValidator.validate(text);
    assert(
        verdict === true,
        verdict === true ? '' : `${path.relative(ROOT, file)}:${verdict.err.line} ${verdict.err.msg}`,
    );
    return text.replace(/<!--[^]*?-->/g, '');
}
