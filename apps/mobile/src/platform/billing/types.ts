export interface BillingAdapters {
  /** A picture from the library, as a data URL that fits a workspace. Null if the user cancels. */
  pickLogo: () => Promise<string | null>;
}
