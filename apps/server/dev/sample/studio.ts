import type { Client, Workspace } from '@focus/domain';

export const PEOPLE = {
  mara: { displayName: 'Mara Quill', email: 'mara@quillpebble.example' },
  theo: { displayName: 'Theo Brandt', email: 'theo@quillpebble.example' },
  ines: { displayName: 'Ines Kovac', email: 'ines@quillpebble.example' },
  jun: { displayName: 'Jun Ray', email: 'jun@rayprint.example' },
};
export type PersonKey = keyof typeof PEOPLE;

export const BUSINESS = {
  businessName: 'Quill & Pebble Studio',
  tagline: 'Design and front-end development',
  email: 'hello@quillpebble.example',
  address: 'Federgasse 12\n1070 Vienna',
  country: 'AT',
  taxId: 'ATU00000000',
  paymentInstructions: 'Bank transfer to AT00 0000 0000 0000 0000, quoting the invoice number.',
  invoiceNotes: 'Thank you for working with us.',
  nextInvoiceNumber: 20,
} satisfies Partial<Workspace>;

const TERMS = { country: 'AT', currency: 'EUR', taxPct: '20', paymentTermsDays: 14 };

export const CLIENTS = {
  paperOtter: {
    ...TERMS,
    name: 'Paper Otter Books',
    billingEmail: 'billing@paperotter.example',
    address: 'Uferweg 4\n4020 Linz',
    defaultRate: '90',
  },
  moonmoth: {
    ...TERMS,
    name: 'Moonmoth Coffee',
    billingEmail: 'accounts@moonmoth.example',
    address: 'Laternenplatz 9\n8010 Graz',
    defaultRate: '80',
  },
  tinHeron: {
    ...TERMS,
    name: 'Tin Heron Cycles',
    billingEmail: 'office@tinheron.example',
    address: 'Speichenring 31\n5020 Salzburg',
    defaultRate: '100',
  },
} satisfies Record<string, Partial<Client>>;
export type ClientKey = keyof typeof CLIENTS;
