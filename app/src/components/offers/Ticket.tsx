import {type RedemptionView, useRules} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {offerIcons} from '../../styles/kinds';
import {colors, layout, radius, spacing} from '../../styles/theme';
import {inBoth, type Words} from '../../utils/bothLanguages';
import {useClock} from '../../utils/useClock';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Countdown} from './Clocks';
import {codeFont, useIsSmallPhone} from './looks';

const lastMinute = 60_000;

function Label({words}: {words: Words}): ReactElement {
    return <Text variant="caption">{inBoth(words).join(' ')}</Text>;
}

function Stub({code, until, small}: {code: string; until: string; small: boolean}): ReactElement {
    const ink = useClock(now => (Date.parse(until) - now <= lastMinute ? 'danger' : 'primary'));
    const figure = small ? styles.smallFigure : styles.figure;
    return (
        <View style={[styles.stub, small && styles.smallStub]}>
            <View>
                <Label words={t => t('offers.use.code')} />
                <Text variant="figure" testID="use-code" style={[figure, codeFont]}>
                    {code}
                </Text>
            </View>
            <View style={styles.end}>
                <Label words={t => t('offers.use.timeLeft')} />
                <Countdown until={until} length={useRules.windowSeconds} variant="figure" color={ink} style={figure} />
            </View>
        </View>
    );
}

function Fact({icon, text, bold, small}: {icon: IconName; text: string; bold?: boolean; small: boolean}): ReactElement {
    return (
        <View style={styles.fact}>
            <View style={[layout.centered, styles.factIcon, !small && styles.tallIcon]}>
                <Icon name={icon} size={12} color={colors.white} />
            </View>
            <Text variant={small ? 'subtitle' : 'body'} color="white" bold={bold}>
                {text}
            </Text>
        </View>
    );
}

interface Props {
    redemption: RedemptionView;
    displayName: string;
    /** Grey, for one that can no longer be used. */
    spent: boolean;
}

/** What staff check. It takes the room that the panel leaves, and long terms scroll within it. */
export function Ticket({redemption, displayName, spent}: Props): ReactElement {
    const {t} = useTranslation();
    const small = useIsSmallPhone();
    const {fontScale} = useWindowDimensions();
    const {title, terms, kind, restaurantName, restaurantAddress, state, code, useEndsAt} = redemption;
    const ground = spent ? colors.muted : colors.primary;
    return (
        <View style={[styles.ticket, small && styles.smallTicket, {borderColor: ground}]}>
            <View style={[styles.face, {minHeight: 112 * fontScale, backgroundColor: ground}]}>
                <View style={styles.watermark}>
                    <Icon name={offerIcons[kind]} size={120} color={colors.black} />
                </View>
                <ScrollView
                    nestedScrollEnabled
                    persistentScrollbar
                    tabIndex={0}
                    role="group"
                    aria-label={t('offers.use.details')}
                    style={StyleSheet.absoluteFill}
                    contentContainerStyle={small ? styles.smallDetails : styles.details}>
                    <Text header bold color="white" variant={small ? 'title' : 'heading'}>
                        {title}
                    </Text>
                    <Fact small={small} bold icon="store" text={restaurantName} />
                    <Fact small={small} icon="map-marker-alt" text={restaurantAddress} />
                    <Fact small={small} icon="user" text={displayName} />
                    {terms ? <Fact small={small} icon="info-circle" text={terms} /> : null}
                </ScrollView>
            </View>
            {state === 'in_use' && code && useEndsAt ? <Stub code={code} until={useEndsAt} small={small} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    ticket: {
        flexGrow: 1,
        marginHorizontal: spacing.m,
        marginBottom: spacing.m,
        overflow: 'hidden',
        borderWidth: 2,
        borderRadius: radius.sheet,
    },
    smallTicket: {marginHorizontal: spacing.s, marginBottom: spacing.s},
    face: {flexGrow: 1, overflow: 'hidden'},
    watermark: {position: 'absolute', right: -14, bottom: -18, opacity: 0.1},
    details: {padding: spacing.m, gap: 6},
    smallDetails: {paddingHorizontal: 12, paddingVertical: spacing.s, gap: 1},
    fact: {flexDirection: 'row', gap: spacing.s},
    factIcon: {width: 16, height: 20},
    tallIcon: {height: 23},
    stub: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.m,
        paddingVertical: 12,
    },
    smallStub: {paddingHorizontal: 12, paddingVertical: spacing.xs},
    end: {alignItems: 'flex-end'},
    figure: {fontSize: 45, lineHeight: 54},
    smallFigure: {fontSize: 38, lineHeight: 44},
});
