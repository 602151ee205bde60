import type {offers as english} from '../en/offers';
import type {Translation} from '../translation';

export const offers: Translation<typeof english> = {
    unlock: {title: '解鎖優惠'},
    use: {title: '使用優惠'},
    keys: {title: '鑰匙紀錄'},
};
