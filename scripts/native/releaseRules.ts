import assert from 'node:assert/strict';
import {mkdtempSync, utimesSync} from 'node:fs';
import path from 'node:path';

import {ANDROID, type Check, read} from './project';
import {runBundlingPhase, stageXcodeBuild} from './xcodeProject';

const ACCEPTED = ['https://api.example.com', 'https://example.com:8443/deals/'];
const REFUSED: [string | undefined, RegExp][] = [
    [undefined, /is missing/],
    ['', /is missing/],
    ['http://localhost:3000', /must start with https/],
    ['api.example.com', /must start with https/],
    ['https://', /must be a plain address/],
    ['https://api.example.com/ # live', /must be a plain address/],
    ['https://admin:secret@api.example.com', /no user name or password/],
];

/** Goes through Xcode's real bundling phase, stopping just before Metro. */
export const releaseGuard: Check = scratch => {
    const stage = (apiUrl: string | undefined): Record<string, string> => ({
        ...stageXcodeBuild(mkdtempSync(path.join(scratch, 'build-')), apiUrl),
        SKIP_BUNDLING: '1',
    });

    for (const address of ACCEPTED) {
        runBundlingPhase(stage(address));
    }
    for (const [address, reason] of REFUSED) {
        assert.throws(() => runBundlingPhase(stage(address)), reason, `A release must refuse "${address}": ${reason}`);
    }
    runBundlingPhase({...stage('http://localhost:3000'), CONFIGURATION: 'Debug'});

    const stale = stage(ACCEPTED[0]);
    utimesSync(`${stale.PROJECT_DIR}/Settings.xcconfig`, 0, 0);
    assert.throws(() => runBundlingPhase(stale), /Run pod install/, 'A release must refuse stale Xcode settings');

    // Gradle can't run without the SDK, so its call of the same script is only read.
    assert(
        /releaseGuard\.js.*dotenv\.API_URL[^]*"preReleaseBuild".*dependsOn\(releaseGuard\)/.test(
            read(ANDROID, 'app/build.gradle'),
        ),
        "Android's release build does not run the guard",
    );
    return `accepts ${ACCEPTED.length} addresses and refuses ${REFUSED.length}; debug builds may use http`;
};
