export const smartHome = { title: 'Smart Home' };

export const smartHomeErrors = {};
