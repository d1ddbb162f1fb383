export const invoiceDocument = {};
