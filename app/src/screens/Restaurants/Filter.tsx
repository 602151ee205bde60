import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Sheet} from '../../components/Sheet';
import {useNavigator} from '../../navigation/hooks';

export default function FilterScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    return <Sheet title={t('discover.filter.title')} onDismiss={navigator.close} />;
}
