import type {ReviewView} from '@restaurant-discount/contract';

import {readDraft} from '../../services/reviews/drafts';
import {useMember} from '../../stores/session';
import {useIsShown} from '../../utils/visibility';

/** A draft changes only while Write review covers the screen, so it is read again when the screen reappears. */
export function useHasDraft(restaurantId: string, saved: ReviewView | null): boolean {
    useIsShown();
    const member = useMember();
    return member !== null && readDraft({memberId: member.id, restaurantId}, saved) !== undefined;
}
