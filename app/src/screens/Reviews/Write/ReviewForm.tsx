import {textLimits} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {FormScreen} from '../../../components/form/FormScreen';
import {PhotoRow} from '../../../components/form/PhotoRow';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {TextRow} from '../../../components/form/TextRow';
import {useField} from '../../../components/form/useField';
import {CharacterCount} from '../../../components/reviews/CharacterCount';
import {PostingRules} from '../../../components/reviews/PostingRules';
import {StarPicker} from '../../../components/reviews/StarPicker';
import {Text} from '../../../components/Text';
import {useOnline} from '../../../stores/connection';
import {layout, spacing} from '../../../styles/theme';
import {type ReviewFormProps, useReviewForm} from './useReviewForm';

/** The share of the screen's height that the text takes. It scrolls within, so it and its count fit over the keyboard. */
const textShare = 0.25;

export function ReviewForm(props: ReviewFormProps): ReactElement {
    const {restaurant} = props;
    const {t} = useTranslation();
    const online = useOnline();
    const {height} = useWindowDimensions();
    const {form, uploads, draft, restored, overtaken, discard} = useReviewForm(props);
    const stars = useField({form, name: 'stars'});
    const closed = restaurant.status !== 'open';
    const waitsForPhotos = draft.isFoodNote && uploads.unsent;
    const photoCount = uploads.slots.length;

    return (
        <FormScreen
            form={form}
            submitLabel={t('common.save')}
            submitDisabled={closed || waitsForPhotos}
            footer={
                (waitsForPhotos || stars.error !== undefined) && (
                    <Text variant="subtitle" color={waitsForPhotos ? 'muted' : 'danger'} centered>
                        {t(waitsForPhotos ? 'reviews.write.photosUnsent' : 'reviews.write.starsMissing')}
                    </Text>
                )
            }>
            {closed && <Banner tone="warning" message={t('reviews.write.closed')} />}
            {restaurant.myReview?.hidden && (
                <Banner tone="warning" icon="eye-slash" message={t('reviews.hiddenNotice')} />
            )}
            {!online && <Banner tone="warning" icon="wifi" message={t('reviews.draft.offline')} />}
            {(overtaken || restored) && (
                <Banner
                    tone={overtaken ? 'warning' : 'info'}
                    message={t(overtaken ? 'reviews.draft.overtaken' : 'reviews.draft.restored')}
                    action={{
                        label: t(overtaken ? 'reviews.draft.useSaved' : 'reviews.draft.discard'),
                        onPress: discard,
                    }}
                />
            )}
            <View style={[layout.block, layout.divided, styles.rating]}>
                <Text variant="title" header centered>
                    {restaurant.name}
                </Text>
                <StarPicker value={draft.stars} onChange={stars.field.onChange} missing={stars.error !== undefined} />
            </View>
            <TextRow
                form={form}
                name="text"
                kind="multiline"
                label={t('reviews.write.text')}
                placeholder={t('reviews.write.placeholder')}
                aside={<CharacterCount text={draft.text} bounds={textLimits.review} />}
                input={{style: {height: height * textShare}}}
            />
            <SwitchRow
                form={form}
                name="isFoodNote"
                label={t('reviews.write.noteSwitch')}
                hint={t('reviews.write.noteHint', {max: uploads.max})}
            />
            {draft.isFoodNote ? (
                <PhotoRow
                    form={form}
                    name="photoUrls"
                    label={t('reviews.write.photos')}
                    hint={t('reviews.write.photosHint')}
                    uploads={uploads}
                />
            ) : (
                photoCount > 0 && <Banner tone="warning" message={t('reviews.write.photosOff', {count: photoCount})} />
            )}
            <PostingRules />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    rating: {gap: spacing.xs},
});
