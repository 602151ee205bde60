import type {Registry} from '../../navigation/definitions';
import type {ReviewScreens} from '../../navigation/props/reviews';

export const reviewScreens: Registry<ReviewScreens> = {
    'Reviews/All': {opens: 'push', title: 'reviews.all.title', load: () => require('../Reviews/All').default},
    'Reviews/Read': {opens: 'push', title: 'reviews.read.title', load: () => require('../Reviews/Read').default},
    'Reviews/Mine': {opens: 'push', title: 'reviews.mine.title', load: () => require('../Reviews/Mine').default},
    'Reviews/Blocked': {
        opens: 'push',
        title: 'reviews.blocked.title',
        load: () => require('../Reviews/Blocked').default,
    },
    'Reviews/Write': {opens: 'modal', title: 'reviews.write.title', load: () => require('../Reviews/Write').default},
    'Reviews/Report': {opens: 'modal', title: 'reviews.report.title', load: () => require('../Reviews/Report').default},
    'Photos/Gallery': {
        opens: 'fullScreen',
        title: 'detail.photos',
        load: () => require('../Photos/Gallery').default,
    },
    'Admin/Reviews': {opens: 'push', title: 'reviews.queue.title', load: () => require('../Admin/Reviews').default},
    'Admin/RefusedWords': {
        opens: 'modal',
        title: 'reviews.words.title',
        load: () => require('../Admin/RefusedWords').default,
    },
};
