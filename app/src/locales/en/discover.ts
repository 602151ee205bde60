export const discover = {filter: {title: 'Filters'}};
