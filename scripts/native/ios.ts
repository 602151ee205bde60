import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import plist from 'plist';

import {type Check, IOS, assertExist, assertNone, captures, filesUnder, packageDir, read} from './project';
import {XCODE_PROJECT, unquote, xcodeObjects} from './xcodeProject';
import {readXml} from './xml';

const SOURCES = path.join(IOS, 'RestaurantDiscount');
const FROM_POD_INSTALL = /^(Settings\.xcconfig|Target Support Files\/)/;
const PNG_COLOUR_TYPE = {offset: 25, opaque: 2};

/** What the geolocation and image picker libraries need. iOS ends an app that asks without its text. */
const PERMISSIONS = [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

function readPlist(name: string): Record<string, unknown> {
    const file = path.join(SOURCES, name);
    readXml(file);
    return plist.parse(read(file)) as Record<string, unknown>;
}

function readStrings(language: string): Record<string, string> {
    const lines = read(SOURCES, `${language}.lproj/InfoPlist.strings`).trim().split('\n');
    return Object.fromEntries(
        lines.map(line => {
            const match = /^"(\w+)" = "([^"]+)";$/.exec(line);
            assert(match, `Can't read this line of the ${language} strings: ${line}`);
            return [match[1], match[2]];
        }),
    );
}

/** The paths of the files that the target compiles or copies. */
function builtFiles(): string[] {
    const [references, variants, buildFiles] = ['PBXFileReference', 'PBXVariantGroup', 'PBXBuildFile'].map(
        xcodeObjects,
    );
    return ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
        .flatMap(isa => Object.values(xcodeObjects(isa)).flatMap(phase => phase.files ?? []))
        .map(({value}) => buildFiles?.[value]?.fileRef ?? '')
        .flatMap(id => variants?.[id]?.children?.map(({value}) => value) ?? [id])
        .map(id => path.join(IOS, unquote(references?.[id]?.path)));
}

export const xcodeProject: Check = () => {
    const text = read(XCODE_PROJECT, 'project.pbxproj');
    const defined = captures(text, /^\t\t([0-9A-F]{24}) .*= \{/gm);
    const schemes = filesUnder(XCODE_PROJECT, /xcshareddata.*\.xcscheme$/).map(readXml);
    assertNone(
        captures(text + schemes.join(), /\b([0-9A-F]{24})\b/g).filter(id => !defined.includes(id)),
        'Undefined objects',
    );

    const referenced = Object.values(xcodeObjects('PBXFileReference'))
        .filter(({sourceTree}) => unquote(sourceTree) === '<group>')
        .map(reference => reference.path);
    const inSettings = Object.values(xcodeObjects('XCBuildConfiguration')).flatMap(({buildSettings}) => [
        buildSettings?.INFOPLIST_FILE,
        buildSettings?.SWIFT_OBJC_BRIDGING_HEADER,
    ]);
    const named = [...referenced, ...inSettings].map(unquote).filter(file => file && !FROM_POD_INSTALL.test(file));
    assertExist(named.map(file => path.join(IOS, file)));

    const built = builtFiles();
    assertNone(
        filesUnder(SOURCES, /\.(swift|strings|storyboard|xcassets|xcprivacy)$/).filter(file => !built.includes(file)),
        'Not in the target',
    );
    return `${defined.length} objects, ${built.length} files built`;
};

export const iosResources: Check = () => {
    const info = readPlist('Info.plist');
    assert(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes, 'The privacy manifest lists no APIs');

    const [sceneDelegate] = captures(JSON.stringify(info.UIApplicationSceneManifest), /MODULE_NAME\)\.(\w+)/g);
    const storyboard = readXml(path.join(SOURCES, `${info.UILaunchStoryboardName}.storyboard`));
    const catalogue = path.join(SOURCES, 'Images.xcassets');
    const pictures = filesUnder(catalogue, /set\/Contents\.json$/).flatMap(file => {
        const {images}: {images: {filename: string}[]} = JSON.parse(read(file));
        return images.map(({filename}) => path.join(file, '..', filename));
    });
    const fonts = path.join(packageDir('@react-native-vector-icons/fontawesome5'), 'fonts');
    assertExist([
        path.join(SOURCES, `${sceneDelegate}.swift`),
        ...captures(storyboard, / image="(\w+)"/g).map(name => path.join(catalogue, `${name}.imageset`)),
        ...pictures,
        ...(info.UIAppFonts as string[]).map(font => path.join(fonts, font)),
    ]);

    const icon = readFileSync(path.join(catalogue, 'AppIcon.appiconset/icon.png'));
    assert(icon[PNG_COLOUR_TYPE.offset] === PNG_COLOUR_TYPE.opaque, 'The App Store refuses an icon with alpha');
    return `plists, launch screen, fonts and ${pictures.length} pictures`;
};

export const iosTexts: Check = () => {
    const info = readPlist('Info.plist');
    const declared = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    const keys = [...new Set(['CFBundleDisplayName', ...PERMISSIONS, ...declared])];
    const [english, chinese] = ['en', 'zh-Hant'].map(readStrings);
    assertNone(
        keys.filter(key => !info[key] || english?.[key] !== info[key]),
        'Missing from Info.plist, or not the same in English',
    );
    assertNone(
        keys.filter(key => !/\p{Script=Han}/u.test(chinese?.[key] ?? '')),
        'Not in Chinese',
    );
    return `the name and ${keys.length - 1} permission texts, in both languages`;
};
