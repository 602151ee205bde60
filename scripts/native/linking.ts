import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {APP, type Check, assertExist, assertNone, filesUnder, packageDir, read, run} from './project';

type Platform = 'ios' | 'android';
type Links = {dependencies: Record<string, {platforms: Partial<Record<Platform, object | null>>}>};
type Manifest = {dependencies: Record<string, string>; codegenConfig?: {name: string; includesGeneratedCode?: boolean}};

const PLATFORMS: Platform[] = ['ios', 'android'];

function manifestOf(folder: string): Manifest {
    return JSON.parse(read(folder, 'package.json'));
}

/** Judged by their own files, so that this doesn't just agree with the autolinkers. */
function nativeDependencies(): string[] {
    return Object.keys(manifestOf(APP).dependencies).filter(
        name =>
            existsSync(path.join(packageDir(name), 'android')) ||
            (name !== 'react-native' && readdirSync(packageDir(name)).some(file => file.endsWith('.podspec'))),
    );
}

function expoAutolinking(...args: string[]): string {
    return run('node', [path.join(packageDir('expo'), 'bin/autolinking'), ...args, '--json'], APP);
}

function linkedOn(platform: Platform, json: string): string[] {
    const {dependencies}: Links = JSON.parse(json);
    return Object.keys(dependencies).filter(name => dependencies[name]?.platforms[platform]);
}

function expoModulesOn(platform: Platform): string[] {
    const json = expoAutolinking('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
    const {modules}: {modules: {packageName: string}[]} = JSON.parse(json);
    return modules.map(module => module.packageName);
}

/** The builds link through Expo's command, while `npm run ios` and `npm run android` read React Native's. */
export const autolinking: Check = () => {
    const expected = nativeDependencies();
    const community = run('node', [path.join(packageDir('react-native'), 'cli.js'), 'config'], APP);
    const {project} = JSON.parse(community);
    assert(project.ios && project.android, "React Native's commands don't find both projects");

    for (const platform of PLATFORMS) {
        const modules = expoModulesOn(platform);
        const linkers = {'React Native': community, Expo: expoAutolinking('react-native-config', '-p', platform)};
        for (const [linker, json] of Object.entries(linkers)) {
            const linked = [...modules, ...linkedOn(platform, json)];
            assertNone(
                expected.filter(name => !linked.includes(name)),
                `${linker} does not link on ${platform}`,
            );
        }
    }

    const {duplicates}: {duplicates: {name: string}[]} = JSON.parse(expoAutolinking('verify'));
    assertNone(
        duplicates.map(({name}) => name),
        'Installed twice',
    );
    return `${expected.length} native dependencies, on both platforms`;
};

export const codegen: Check = scratch => {
    const specs = nativeDependencies().flatMap(name => {
        const config = manifestOf(packageDir(name)).codegenConfig;
        return config && !config.includesGeneratedCode ? [config.name] : [];
    });
    const script = path.join(packageDir('react-native'), 'scripts/generate-codegen-artifacts.js');
    for (const platform of PLATFORMS) {
        const output = path.join(scratch, platform);
        const args = ['--path', APP, '--targetPlatform', platform, '--outputPath', output, '--forceOutputPath'];
        run('node', [script, ...args], APP, {TMPDIR: scratch});
        const generated = filesUnder(output, /\.h$/);
        assertNone(
            specs.filter(spec => !generated.some(file => path.relative(output, file).includes(spec))),
            `No ${platform} header for`,
        );
    }
    assertExist([path.join(scratch, 'ios/build/generated/ios/ReactAppDependencyProvider/RCTAppDependencyProvider.h')]);
    return `${specs.length} specs, on both platforms`;
};
