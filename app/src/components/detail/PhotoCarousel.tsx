import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, layout, radius, spacing} from '../../styles/theme';
import {IconButton} from '../Button';
import {Photo} from '../Photo';

export const carouselHeight = 220;

/** Swipes by the page. The arrows are for a mouse, a keyboard and switch control. */
export function PhotoCarousel({urls}: {urls: string[]}): ReactElement {
    const {t} = useTranslation();
    const scroller = useRef<ScrollView>(null);
    const [width, setWidth] = useState(useWindowDimensions().width);
    const [scrolledTo, setScrolledTo] = useState(0);
    const total = urls.length;
    const page = Math.max(0, Math.min(scrolledTo, total - 1));

    function arrow(step: 1 | -1): ReactElement {
        return (
            <View style={[styles.arrow, step > 0 ? styles.next : styles.previous]}>
                <View style={styles.disc} />
                <IconButton
                    icon={step > 0 ? 'chevron-right' : 'chevron-left'}
                    label={t(step > 0 ? 'detail.nextPhoto' : 'detail.previousPhoto')}
                    color={colors.white}
                    onPress={() => scroller.current?.scrollTo({x: ((page + step + total) % total) * width})}
                />
            </View>
        );
    }

    return (
        // A screen that is covered may be laid out with no width.
        <View style={styles.frame} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
            <ScrollView
                ref={scroller}
                horizontal
                pagingEnabled
                tabIndex={0}
                role="group"
                aria-label={t('detail.photos')}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onScroll={({nativeEvent}) => setScrolledTo(Math.round(nativeEvent.contentOffset.x / width))}>
                {urls.map((url, index) => (
                    <Photo
                        key={`${index} ${url}`}
                        // A weak signal goes to the photo in view and the next, and not to all at once.
                        url={index <= page + 1 ? url : undefined}
                        size="large"
                        label={t('detail.photo', {number: index + 1, total})}
                        style={{width, height: carouselHeight}}
                    />
                ))}
            </ScrollView>
            {total > 1 && (
                <>
                    {arrow(-1)}
                    {arrow(1)}
                    <View aria-hidden style={[layout.line, styles.dots]}>
                        {urls.map((_url, index) => (
                            <View
                                key={index}
                                testID={index === page ? `photo-dot-${index + 1}` : undefined}
                                style={[styles.dot, index !== page && styles.otherDot]}
                            />
                        ))}
                    </View>
                </>
            )}
        </View>
    );
}

const shade = {position: 'absolute', borderRadius: radius.round, backgroundColor: colors.scrim} as const;

const styles = StyleSheet.create({
    frame: {height: carouselHeight, justifyContent: 'center'},
    arrow: {position: 'absolute'},
    previous: {left: spacing.xs},
    next: {right: spacing.xs},
    disc: {...shade, top: 6, right: 6, bottom: 6, left: 6},
    dots: {...shade, bottom: 10, alignSelf: 'center', gap: 6, padding: 6, pointerEvents: 'none'},
    dot: {width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.white},
    otherDot: {opacity: 0.45},
});
