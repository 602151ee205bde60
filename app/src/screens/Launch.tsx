import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import mark from '../../assets/icons/mark.png';
import {showTabs} from '../navigation/start';
import {restoreSession} from '../services/session';
import {layout} from '../styles/theme';
import {reportError} from '../utils/crashReports';

/** It looks as the native launch screen does, so the two pass for one. */
export default function LaunchScreen(): ReactElement {
    const {t} = useTranslation();
    useEffect(() => {
        restoreSession().catch(reportError).then(showTabs);
    }, []);
    return (
        <View style={[layout.screen, layout.centered]}>
            <Image source={mark} accessibilityLabel={t('common.appName')} />
        </View>
    );
}
