export const invoiceTables = {};
