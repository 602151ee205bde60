export const admin = {home: {title: 'Admin'}};
