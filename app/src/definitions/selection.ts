import {categories, offerKinds} from '@restaurant-discount/contract';
import * as v from 'valibot';

/** What the diner has chosen. Choices within one field are ORed, and the fields are ANDed. Empty means any. */
export const selectionSchema = v.object({
    kinds: v.array(v.picklist(categories)),
    city: v.nullable(v.string()),
    /** Districts of `city`: their names repeat across cities. */
    districts: v.array(v.string()),
    offerKinds: v.array(v.picklist(offerKinds)),
    offerNow: v.boolean(),
});
export type Selection = v.InferOutput<typeof selectionSchema>;

export const noSelection: Selection = {kinds: [], city: null, districts: [], offerKinds: [], offerNow: false};
