export const offers = {unlock: {title: 'Unlock offer'}, use: {title: 'Use offer'}, keys: {title: 'Key history'}};
