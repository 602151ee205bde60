import type {RedemptionSegment} from '@restaurant-discount/contract';
import {create} from 'zustand';

/** The segment that My Offers shows. It follows the member's last act. */
export const useSegment = create<RedemptionSegment>(() => 'unlocked');

export function showSegment(segment: RedemptionSegment): void {
    useSegment.setState(segment, true);
}
