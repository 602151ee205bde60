import assert from 'node:assert/strict';
import path from 'node:path';

import {ANDROID, type Check, assertExist, assertNone, captures, filesUnder, read} from './project';
import {readXml} from './xml';

const MAIN = path.join(ANDROID, 'app/src/main');
const RES = path.join(MAIN, 'res');
const MANIFEST = path.join(MAIN, 'AndroidManifest.xml');

/** The app's own Kotlin, as one text. */
export function readKotlin(): string {
    return filesUnder(MAIN, /\.kt$/)
        .map(file => read(file))
        .join('\n');
}

/** The resources that a file defines, each as `type/name`. */
function resourcesIn(file: string): string[] {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
        ? [...readXml(file).matchAll(/<(string|color|style) name="(\w+)"/g)].map(([, kind, name]) => `${kind}/${name}`)
        : [`${type}/${path.parse(file).name}`];
}

export const androidManifest: Check = () => {
    const manifest = readXml(MANIFEST);
    const gradle = read(ANDROID, 'app/build.gradle');
    const [namespace = ''] = captures(gradle, /namespace = "(.+)"/g);

    const classes = captures(manifest, /android:name="\.(\w+)"/g);
    assertExist(classes.map(name => path.join(MAIN, 'java', ...namespace.split('.'), `${name}.kt`)));
    assertNone(
        [
            ...captures(readKotlin(), /^package (.+)/gm),
            ...captures(gradle, /"build_config_package", "(.+)"/g),
            ...captures(read(ANDROID, 'app/proguard-rules.pro'), /class (.+)\.BuildConfig/g),
        ].filter(name => name !== namespace),
        `Not the namespace ${namespace}`,
    );

    const placeholders = ['usesCleartextTraffic', ...captures(gradle, /manifestPlaceholders\["(\w+)"\]/g)];
    assertNone(
        captures(manifest, /\$\{(\w+)\}/g).filter(name => !placeholders.includes(name)),
        'Placeholders with no value',
    );
    assert(!manifest.includes('usesCleartextTraffic="true"'), 'A release would allow cleartext');
    assert(manifest.includes('allowBackup="false"'), 'A restored backup would hold a sign-in that nothing can decrypt');
    return `${classes.length} classes in ${namespace}; no backups; cleartext only in debug`;
};

export const androidResources: Check = () => {
    const defined = filesUnder(RES, /\.\w+$/).flatMap(resourcesIn);
    const xml = filesUnder(MAIN, /\.xml$/).map(readXml);
    const used = [
        ...captures(xml.join(), /@(\w+\/\w+)/g),
        ...captures(readKotlin(), /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ];
    assertNone(
        // Names that start with abc_ are AppCompat's.
        used.filter(name => !defined.includes(name) && !name.includes('/abc_')),
        'Undefined resources',
    );

    const chinese = resourcesIn(path.join(RES, 'values-zh-rTW/strings.xml'));
    assertNone(
        resourcesIn(path.join(RES, 'values/strings.xml')).filter(name => !chinese.includes(name)),
        'Not in Chinese',
    );
    return `${xml.length} XML files, ${used.length} references, strings in both languages`;
};
