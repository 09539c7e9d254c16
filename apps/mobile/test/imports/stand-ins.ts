export const importStandIns = () => ({});
