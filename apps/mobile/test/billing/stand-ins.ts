export const billingStandIns = () => ({});
