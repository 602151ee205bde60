import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, type StyleProp, View, type ViewStyle} from 'react-native';

import {layout} from '../styles/theme';
import {Photo} from './Photo';
import {PhotoPager} from './PhotoPager';
import {PhotoTag} from './PhotoTag';

interface Props {
    urls: string[];
    /** Gives it its height. */
    style: StyleProp<ViewStyle>;
    restricted?: boolean;
    onPress: (index: number) => void;
}

/** The pictures at the head of a screen, with a counter. */
export function PhotoCarousel({urls, style, restricted, onPress}: Props): ReactElement {
    const {t} = useTranslation();
    const [turnedTo, setTurnedTo] = useState(0);
    const total = urls.length;
    const index = Math.min(turnedTo, total - 1);
    return (
        <View>
            <PhotoPager
                urls={urls}
                index={index}
                onTurn={setTurnedTo}
                style={style}
                renderPage={(url, page) => (
                    <Pressable
                        role="button"
                        aria-label={t('reviews.gallery.photo', {number: page + 1, total})}
                        onPress={() => onPress(page)}
                        style={({pressed}) => [layout.fill, pressed && layout.dimmed]}>
                        <Photo url={url} size="large" restricted={restricted} style={layout.fill} />
                    </Pressable>
                )}
            />
            {total > 1 && <PhotoTag icon="images" title={`${index + 1} / ${total}`} />}
        </View>
    );
}
