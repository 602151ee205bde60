import {categories, type Category, categoryLabels, type Language} from '@restaurant-discount/contract';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutRectangle, Pressable, ScrollView, StyleSheet, View} from 'react-native';

import {kindLooks} from '../../styles/kinds';
import {colors, layout, radius, spacing} from '../../styles/theme';
import {formatNumber} from '../../utils/formats';
import {Icon} from '../Icon';
import {Text} from '../Text';

type Choice = Category | 'all';

interface Props {
    chosen: Category[];
    /** Undefined while there is no catalogue to count. */
    counts: Record<Choice, number> | undefined;
    language: Language;
    onPress: (choice: Choice) => void;
}

const choices: Choice[] = ['all', ...categories];
const looks = {...kindLooks, all: {icon: 'th-large', color: colors.primary}} as const;

/** All and the six kinds. The icon and count sit over the label, so that most of them fit across a phone. */
export function KindChips({chosen, counts, language, onPress}: Props): ReactElement {
    const {t} = useTranslation();
    const scroller = useRef<ScrollView>(null);
    const view = useRef({offset: 0, width: 0, boxes: new Map<Choice, LayoutRectangle>()}).current;
    const newest = chosen.at(-1) ?? 'all';

    // A kind may be chosen on another screen, or restored at launch, while its chip is out of sight.
    function reveal(): void {
        const box = view.boxes.get(newest);
        if (box && view.width > 0 && (box.x < view.offset || box.x + box.width > view.offset + view.width)) {
            scroller.current?.scrollTo({x: Math.max(0, box.x + box.width / 2 - view.width / 2)});
        }
    }
    const revealNewest = useEffectEvent(reveal);
    useEffect(() => revealNewest(), [newest]);

    return (
        <ScrollView
            ref={scroller}
            horizontal
            role="group"
            aria-label={t('discover.kinds')}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={50}
            onScroll={({nativeEvent}) => (view.offset = nativeEvent.contentOffset.x)}
            onLayout={({nativeEvent}) => {
                view.width = nativeEvent.layout.width;
                reveal();
            }}
            style={styles.scroller}
            contentContainerStyle={styles.chips}>
            {choices.map(choice => {
                const isOn = choice === 'all' ? chosen.length === 0 : chosen.includes(choice);
                const label = choice === 'all' ? t('discover.allKinds') : categoryLabels[choice][language];
                const total = counts && formatNumber(counts[choice]);
                const isEmpty = counts?.[choice] === 0;
                const ink = isOn ? 'white' : isEmpty ? 'muted' : 'text';
                return (
                    <Pressable
                        key={choice}
                        role="checkbox"
                        aria-checked={isOn}
                        aria-label={total ? t('discover.withCount', {label, total}) : label}
                        onPress={() => onPress(choice)}
                        onLayout={({nativeEvent}) => {
                            view.boxes.set(choice, nativeEvent.layout);
                            return choice === newest && reveal();
                        }}
                        style={({pressed}) => [styles.chip, isOn && styles.on, pressed && layout.dimmed]}>
                        <View style={styles.top}>
                            <Icon
                                name={looks[choice].icon}
                                size={15}
                                color={ink === 'text' ? looks[choice].color : colors[ink]}
                            />
                            <Text variant="caption" color={isOn ? 'white' : 'muted'} style={styles.count}>
                                {total}
                            </Text>
                        </View>
                        <Text variant="caption" color={ink} style={styles.label}>
                            {label}
                        </Text>
                    </Pressable>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0},
    chips: {gap: spacing.s, paddingHorizontal: spacing.m},
    chip: {
        // Wide enough for four digits, so that the chips stay put while their counts change.
        minWidth: 72,
        minHeight: 54,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        padding: 6,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radius.box,
    },
    on: {borderColor: colors.primary, backgroundColor: colors.primary},
    top: {flexDirection: 'row', alignItems: 'center', gap: 5, minHeight: 18},
    count: {fontVariant: ['tabular-nums']},
    label: {fontSize: 13, fontWeight: '600'},
});
