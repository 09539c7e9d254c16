/** A PNG of one pixel. */
export const A_LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export const billingStandIns = () => ({ pickLogo: async () => A_LOGO });
