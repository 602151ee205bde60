export const reviews = {
    all: {title: 'Reviews'},
    read: {title: 'Review'},
    mine: {title: 'My reviews'},
    blocked: {title: 'Blocked authors'},
    write: {title: 'Write review'},
    report: {title: 'Report review'},
};
