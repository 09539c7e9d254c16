/** How each text of the business profile is asked for. A client's address and tax id share theirs. */
export const PROFILE_INPUTS = {
  businessName: { name: 'businessName', label: 'Business name', autoCapitalize: 'words' },
  tagline: { name: 'tagline', label: 'Tagline', hint: 'Printed under the name.' },
  address: { name: 'address', label: 'Address', multiline: true, autoCapitalize: 'words' },
  taxId: {
    name: 'taxId',
    label: 'Tax ID',
    hint: 'Such as a VAT or GST number.',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  paymentInstructions: {
    name: 'paymentInstructions',
    label: 'Payment instructions',
    hint: 'Bank details, or a link to pay.',
    multiline: true,
    autoCorrect: false,
  },
  invoiceNotes: {
    name: 'invoiceNotes',
    label: 'Invoice notes',
    hint: 'Each new invoice starts with these.',
    multiline: true,
  },
} as const;
