import {
  Email,
  Id,
  Instant,
  MAX_NAME_LENGTH,
  Name,
  text,
  TimeZone,
  type,
  wholeNumber,
} from '../fields.ts';
import { derivedId } from '../sync/derived-id.ts';
import { syncedTable } from '../sync/synced-table.ts';
import { Currency, Percent, Rate } from './money.ts';

export const PROJECT_COLOR_COUNT = 8;
export const MAX_LOGO_LENGTH = 400_000;

export const TaxKind = type("'standard' | 'zeroRated' | 'exempt' | 'reverseCharge' | 'outOfScope'");
export type TaxKind = typeof TaxKind.infer;

/** What an invoice prints of the seller and of the buyer, beside the name. */
const party = {
  address: text(500),
  /** ISO 3166-1 alpha-2. */
  country: type(/^[A-Z]{2}$/).or('null'),
  taxId: text(60),
} as const;

/** A business, with the profile that its invoices print. */
export const Workspace = type({
  id: Id,
  timeZone: TimeZone,
  /** Empty until the first invoice asks for it. */
  businessName: text(MAX_NAME_LENGTH),
  tagline: text(MAX_NAME_LENGTH),
  email: Email.or('null'),
  ...party,
  paymentInstructions: text(2000),
  invoiceNotes: text(2000),
  /** A PNG or JPEG as a data URL. */
  logo: type(/^data:image\/(?:png|jpeg);base64,[A-Za-z\d+/]+=*$/)
    .atMostLength(MAX_LOGO_LENGTH)
    .or('null'),
  invoicePrefix: text(20),
  nextInvoiceNumber: wholeNumber(1, 999_999_999),
  /** False after a backup is restored, until an owner has checked the next number. */
  isNumberConfirmed: 'boolean',
  createdAt: Instant,
});
export type Workspace = typeof Workspace.infer;

export const Owner = type({
  id: Id,
  workspaceId: Id,
  userId: Id,
  displayName: Name,
  email: Email,
  joinedAt: Instant,
});
export type Owner = typeof Owner.infer;

export const ownerId = (workspaceId: string, userId: string) =>
  derivedId('owner', workspaceId, userId);

export const Client = type({
  id: Id,
  workspaceId: Id,
  name: Name,
  billingEmail: Email.or('null'),
  ...party,
  currency: Currency,
  defaultRate: Rate,
  /** Each entry is billed rounded up to this. Zero bills it as recorded. */
  incrementMin: '0 | 6 | 15 | 30',
  taxKind: TaxKind,
  taxPct: Percent,
  paymentTermsDays: wholeNumber(0, 365),
  archivedAt: Instant.or('null'),
});
export type Client = typeof Client.infer;

/** The part of a project that everyone who works on it may read. */
export const Project = type({
  id: Id,
  workspaceId: Id,
  name: Name,
  color: wholeNumber(0, PROJECT_COLOR_COUNT - 1),
  /** The default for new time on the project. */
  isBillable: 'boolean',
  archivedAt: Instant.or('null'),
});
export type Project = typeof Project.infer;

/** The part of a project that only owners read. Every project has one, with the same id. */
export const ProjectTerms = type({
  id: Id,
  workspaceId: Id,
  clientId: Id.or('null'),
  hourlyRate: Rate.or('null'),
});
export type ProjectTerms = typeof ProjectTerms.infer;

const PersonRate = type({
  id: Id,
  workspaceId: Id,
  projectId: Id,
  userId: Id,
  /** Cleared in place of deleting the row, whose id could then never be used again. */
  hourlyRate: Rate.or('null'),
});

export const personRateId = (projectId: string, userId: string) =>
  derivedId('rate', projectId, userId);

export const billingTables = {
  workspaces: syncedTable(Workspace, { scope: ['billing', 'id'] }),
  owners: syncedTable(Owner, { scope: ['billing', 'workspaceId'] }),
  clients: syncedTable(Client, {
    scope: ['billing', 'workspaceId'],
    together: [
      ['taxKind', 'taxPct'],
      ['currency', 'defaultRate'],
    ],
  }),
  projects: syncedTable(Project, { scope: ['project', 'id'] }),
  project_terms: syncedTable(ProjectTerms, { scope: ['billing', 'workspaceId'] }),
  person_rates: syncedTable(PersonRate, { scope: ['billing', 'workspaceId'] }),
};
