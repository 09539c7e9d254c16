export const accountStandIns = () => ({});
