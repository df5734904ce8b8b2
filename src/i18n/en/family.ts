export const family = { title: 'Family' };

export const familyErrors = {};
