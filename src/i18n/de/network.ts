export const network = { title: 'Netzwerk' };

export const networkErrors = {};
