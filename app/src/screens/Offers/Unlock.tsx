import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Sheet} from '../../components/Sheet';
import {useNavigator} from '../../navigation/hooks';

export default function UnlockScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    return <Sheet title={t('offers.unlock.title')} onDismiss={navigator.close} />;
}
