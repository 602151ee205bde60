export const detail = {title: 'Restaurant'};
