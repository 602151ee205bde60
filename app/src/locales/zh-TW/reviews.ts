import type {reviews as english} from '../en/reviews';
import type {Translation} from '../translation';

export const reviews: Translation<typeof english> = {
    all: {title: '評論'},
    read: {title: '評論'},
    mine: {title: '我的評論'},
    blocked: {title: '已封鎖的作者'},
    write: {title: '撰寫評論'},
    report: {title: '檢舉評論'},
};
