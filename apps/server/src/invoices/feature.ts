import type { Feature } from '../feature.ts';
import { deliverInvoice } from './deliver-invoice.ts';
import { invoicePolicies } from './policies.ts';
import { invoiceRoutes } from './routes.ts';

export const invoices: Feature = {
  policies: invoicePolicies,
  routes: invoiceRoutes,
  jobs: [deliverInvoice],
};
