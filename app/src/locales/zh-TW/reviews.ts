import type {reviews as english} from '../en/reviews';
import type {Translation} from '../translation';

export const reviews: Translation<typeof english> = {
    all: {title: '評論'},
    read: {title: '評論'},
    mine: {title: '我的評論'},
    blocked: {title: '已封鎖的作者'},
    write: {title: '撰寫評論'},
    report: {title: '檢舉評論'},
    queue: {title: '評論審核'},
    words: {title: '禁用詞'},
    photos: {
        add: '加入照片',
        origins: {library: '從相簿選擇', camera: '拍照'},
        denied: '沒有相機或相簿的權限',
        deniedHelp: '請到「設定」開啟權限後再試一次。',
        openSettings: '前往設定',
        unavailable: '無法開啟相機或相簿',
        leftOut: '已達上限，有 {{count}} 張照片沒有加入',
        cover: '封面',
        makeCover: '將第 {{number}} 張照片設為封面',
        sending: '正在上傳第 {{number}} 張照片',
        retry: '重新上傳第 {{number}} 張照片',
        remove: '移除第 {{number}} 張照片',
        failed: '第 {{number}} 張：{{reason}}',
    },
};
