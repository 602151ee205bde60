import type {discover as english} from '../en/discover';
import type {Translation} from '../translation';

export const discover: Translation<typeof english> = {filter: {title: '篩選'}};
