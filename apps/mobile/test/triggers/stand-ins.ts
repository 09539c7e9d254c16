export const triggerStandIns = () => ({});
