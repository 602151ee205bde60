import type {PlacedReview} from '@restaurant-discount/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OwnerControls} from '../../components/reviews/OwnerControls';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {useMember} from '../../stores/session';
import {askToDelete, offerReportOrBlock, startReading, startWriting} from './actions';
import {useHasDraft} from './useHasDraft';

interface Props {
    review: PlacedReview;
    title?: string;
    /** The restaurant is closed, so its reviews cannot be edited. */
    frozen?: boolean;
}

export function OwnControls({review, frozen, onDeleted}: Props & {onDeleted?: () => void}): ReactElement {
    const {t} = useTranslation();
    const hasDraft = useHasDraft(review.restaurantId, review);
    return (
        <OwnerControls
            hidden={review.hidden}
            editTitle={hasDraft ? t('reviews.section.continueDraft') : undefined}
            onEdit={frozen ? undefined : () => startWriting(review.restaurantId)}
            onDelete={async () => (await askToDelete(review)) && onDeleted?.()}
        />
    );
}

/** A review with what the reader may do to it: edit and delete their own, report or block anyone else's. */
export function ListedReview({review, title, frozen}: Props): ReactElement {
    const isOwn = useMember()?.id === review.memberId;
    return (
        <ReviewCard
            review={review}
            title={title}
            onRead={() => startReading(review)}
            onMore={isOwn ? undefined : () => offerReportOrBlock(review)}>
            {isOwn && <OwnControls review={review} frozen={frozen} />}
        </ReviewCard>
    );
}
