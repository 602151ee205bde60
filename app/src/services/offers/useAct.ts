import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {ActPhase} from '../../definitions/acts';
import {useOnline} from '../../stores/connection';
import {reportError} from '../../utils/crashReports';
import {isRefusal, isUncertain} from '../../utils/failures';

export type Call<Result> = (options: {timeLimit?: number}) => Promise<Result>;

/** Something asked of the server whose reply may be lost. */
export interface Act<Result> {
    /** Left out when only the state is wanted. */
    send?: Call<Result>;
    /** Reads what came of it. Without this, `send` is called again, and so must be safe to repeat. */
    read?: Call<Result>;
}

export interface ActState<Result> {
    phase: ActPhase;
    result?: Result;
    failure?: unknown;
}

export interface Acting<Result> extends ActState<Result> {
    /** A call is under way. Any other is ignored until it ends. */
    busy: boolean;
    run: (act: Act<Result>) => Promise<ActState<Result> | undefined>;
    checkAgain: () => Promise<ActState<Result> | undefined>;
    forget: () => void;
}

const checkTimeLimit = 6000;
const pauseBetweenChecks = 1000;

async function ask<Result>(call: Call<Result>, isCheck: boolean): Promise<ActState<Result>> {
    try {
        return {phase: 'idle', result: await call({timeLimit: isCheck ? checkTimeLimit : undefined})};
    } catch (failure) {
        // A check that is turned away says nothing of the call before it.
        if (isUncertain(failure) || (isCheck && isRefusal(failure, 'rate_limited'))) {
            return {phase: 'unsure'};
        }
        if (!isRefusal(failure)) {
            reportError(failure);
        }
        return {phase: 'idle', failure};
    }
}

/**
 * Runs one act at a time and reports only the server's word. A lost reply is checked twice at once; after that only a
 * read happens by itself, so that nothing is ever sent behind the member's back.
 */
export function useAct<Result>(): Acting<Result> {
    const [state, setState] = useState<ActState<Result>>({phase: 'idle'});
    const live = useRef<{open: boolean; busy: boolean; check?: Call<Result>; onlyReads?: boolean}>({
        open: true,
        busy: false,
    }).current;
    useEffect(() => {
        live.open = true;
        return () => {
            live.open = false;
        };
    }, [live]);

    async function follow(send?: Call<Result>): Promise<ActState<Result> | undefined> {
        const {check} = live;
        if (live.busy || !check) {
            return undefined;
        }
        live.busy = true;
        setState({phase: send ? 'sending' : 'checking'});
        let outcome: ActState<Result> = send ? await ask(send, false) : {phase: 'unsure'};
        for (const pause of [0, pauseBetweenChecks]) {
            if (outcome.phase === 'unsure') {
                setState({phase: 'checking'});
                await new Promise<void>(resolve => setTimeout(resolve, pause));
                outcome = live.open ? await ask(check, true) : outcome;
            }
        }
        live.busy = false;
        live.check = outcome.phase === 'unsure' ? check : undefined;
        setState(outcome);
        return outcome;
    }

    const online = useOnline();
    const readAgain = useEffectEvent(() => live.onlyReads && follow());
    useEffect(() => {
        if (online) {
            readAgain();
        }
    }, [online]);

    return {
        ...state,
        busy: state.phase === 'sending' || state.phase === 'checking',
        run({send, read}) {
            if (!live.busy) {
                Object.assign(live, {check: read ?? send, onlyReads: read !== undefined});
            }
            return follow(send);
        },
        checkAgain: () => follow(),
        forget: () => setState(known => (known.phase === 'idle' ? {phase: 'idle'} : known)),
    };
}
