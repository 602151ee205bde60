import {Option} from 'commander';

export function encodingOption(): Option {
    return new Option('--encoding <name>', "the file's text encoding, such as big5 or utf-16le").default('utf-8');
}
