export const push = null;
