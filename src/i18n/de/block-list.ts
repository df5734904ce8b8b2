export const blockList = {};
