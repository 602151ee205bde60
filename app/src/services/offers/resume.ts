import {useRules} from '@restaurant-discount/contract';

import {serverNow} from '../../utils/serverClock';
import {memberStorage, readJson, writeJson} from '../../utils/storage';

const storageKey = 'open-use';

/** Past the window's end too, so that a PIN taken at the last moment can still be shown to staff. */
const graceMilliseconds = useRules.windowSeconds * 1000;

export function rememberOpenUse(id: string, useEndsAt: string): void {
    writeJson(memberStorage, storageKey, {id, useEndsAt});
}

export function forgetOpenUse(): void {
    memberStorage.removeItem(storageKey);
}

/** The redemption that was on screen when the app was killed, if that was a short while ago. */
export function interruptedUse(): string | undefined {
    const open = readJson<{id: string; useEndsAt: string}>(memberStorage, storageKey);
    return open && serverNow() < Date.parse(open.useEndsAt) + graceMilliseconds ? open.id : undefined;
}
