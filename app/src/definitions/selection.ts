import type {Category, OfferKind} from '@restaurant-discount/contract';

/** What the diner has chosen. Choices within one field are ORed, and the fields are ANDed. Empty means any. */
export interface Selection {
    kinds: Category[];
    city: string | null;
    /** Districts of `city`: their names repeat across cities. */
    districts: string[];
    offerKinds: OfferKind[];
    offerNow: boolean;
}

export const noSelection: Selection = {kinds: [], city: null, districts: [], offerKinds: [], offerNow: false};
