export const triggerTables = {};
