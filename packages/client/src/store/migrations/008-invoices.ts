export const invoices: string[] = [];
