import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ActPhase} from '../../definitions/acts';
import {Banner} from '../Banner';

/** Says that a reply was lost. `advice` follows the news that no check was answered either. */
export function ActBanner({phase, advice}: {phase: ActPhase; advice: string}): ReactNode {
    const {t} = useTranslation();
    if (phase === 'checking') {
        return <Banner icon="sync-alt" message={t('offers.act.checking')} />;
    }
    return (
        phase === 'unsure' && (
            <Banner tone="warning" icon="question-circle" message={t('offers.act.unsureAndAdvice', {advice})} />
        )
    );
}
