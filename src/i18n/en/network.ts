export const network = { title: 'Network' };

export const networkErrors = {};
