export const bakes = {};
