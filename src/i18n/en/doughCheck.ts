export const doughCheck = {};
