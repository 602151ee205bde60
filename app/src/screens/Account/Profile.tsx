import {type Language, type MemberView, routes, useRules} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Row';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {type Choice, Segments} from '../../components/Segments';
import {Text} from '../../components/Text';
import {useNavigator} from '../../navigation/hooks';
import {useRouteQuery} from '../../services/queries/hooks';
import {chooseLanguage, signOut} from '../../services/session';
import {useLanguage} from '../../stores/language';
import {useMember} from '../../stores/session';
import {layout, spacing} from '../../styles/theme';
import {confirmDestructive} from '../../utils/dialogs';

/** Each language is named in itself, so that it can be found from the other. */
const languageChoices: Choice<Language>[] = [
    {value: 'zh-TW', label: '繁體中文'},
    {value: 'en', label: 'English'},
];

function MemberHeader({member}: {member: MemberView}): ReactElement {
    return (
        <View style={[styles.header, layout.divided]}>
            <Avatar name={member.displayName} size={64} />
            <View style={layout.fill}>
                <Text variant="heading">{member.displayName}</Text>
                <Text variant="subtitle">{member.email}</Text>
            </View>
        </View>
    );
}

export default function ProfileScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const member = useMember();
    const language = useLanguage();
    const {reload} = useRouteQuery(routes.me);

    async function askToSignOut(): Promise<void> {
        const confirmed = await confirmDestructive({
            title: t('account.profile.signOutQuestion'),
            message: t('account.profile.signOutMessage'),
            confirmLabel: t('account.profile.signOut'),
        });
        if (confirmed) {
            await signOut();
        }
    }

    return (
        <ScrollScreen onPull={reload}>
            {member ? (
                <>
                    <MemberHeader member={member} />
                    <Row
                        icon="key"
                        title={t('account.profile.keys')}
                        value={t('common.keys', {count: member.keys})}
                        onPress={() => navigator.open('Offers/Keys')}
                    />
                </>
            ) : (
                <EmptyState
                    icon="user-circle"
                    title={t('account.profile.guestTitle')}
                    message={t('account.profile.guestMessage', {keys: useRules.startingKeys})}
                    action={{label: t('account.profile.guestAction'), onPress: navigator.requireSignIn}}
                />
            )}
            <SectionHeader title={t('account.profile.language')} />
            <View style={layout.block}>
                <Segments
                    label={t('account.profile.language')}
                    choices={languageChoices}
                    value={language}
                    onChange={chooseLanguage}
                />
            </View>
            {member && (
                <>
                    <SectionHeader />
                    <Row danger icon="sign-out-alt" title={t('account.profile.signOut')} onPress={askToSignOut} />
                </>
            )}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.m,
        paddingHorizontal: spacing.m,
        paddingVertical: spacing.l,
    },
});
