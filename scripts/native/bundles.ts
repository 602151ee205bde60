import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {APP, type Check, filesUnder, packageDir, run} from './project';
import {runBundlingPhase, stageXcodeBuild} from './xcodeProject';

const HERMES_MAGIC = 'c61fbc03c103191f';

/** Hermes publishes no compiler for Linux on Arm. There the bundles are built and left as JavaScript. */
function findHermesc(): string | undefined {
    if (process.platform === 'linux' && process.arch !== 'x64') {
        return undefined;
    }
    const folder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
    return path.join(packageDir('hermes-compiler'), 'hermesc', folder, 'hermesc');
}

function describe(bundle: string, assets: string): string {
    const bytes = readFileSync(bundle);
    const compiled = bytes.subarray(0, 8).toString('hex') === HERMES_MAGIC;
    assert(compiled || !findHermesc(), 'The bundle is not Hermes bytecode');
    const form = compiled ? 'Hermes bytecode' : 'JavaScript, NOT COMPILED: hermesc does not run on this machine';
    return `${filesUnder(assets, /\.png$/).length} pictures, ${(bytes.length / 1e6).toFixed(1)} MB of ${form}`;
}

export const iosBundle: Check = scratch => {
    const hermesc = findHermesc();
    runBundlingPhase({
        ...stageXcodeBuild(scratch, 'https://api.example.com'),
        ...(hermesc ? {HERMES_CLI_PATH: hermesc} : {USE_HERMES: 'false'}),
    });
    const app = path.join(scratch, 'products/App.app');
    return describe(path.join(app, 'main.jsbundle'), app);
};

/** The two commands of React Native's BundleHermesCTask. Metro's cache goes to `scratch`, since they reset it. */
export const androidBundle: Check = scratch => {
    const bundle = path.join(scratch, 'index.android.bundle');
    const assets = path.join(scratch, 'res');
    const options = '--platform android --dev false --reset-cache --entry-file index.js --minify false'.split(' ');
    const outputs = ['--bundle-output', bundle, '--assets-dest', assets, '--sourcemap-output', `${bundle}.map`];
    run('node', [path.join(packageDir('react-native'), 'cli.js'), 'bundle', ...options, ...outputs], APP, {
        TMPDIR: scratch,
    });

    const hermesc = findHermesc();
    if (!hermesc) {
        return describe(bundle, assets);
    }
    run(hermesc, ['-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle, '-O', '-output-source-map'], APP);
    return describe(`${bundle}.hbc`, assets);
};
