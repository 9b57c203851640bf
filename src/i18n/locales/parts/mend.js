export const en = {};

export const fr = {};
