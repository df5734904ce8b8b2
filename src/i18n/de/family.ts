export const family = { title: 'Familie' };

export const familyErrors = {};
