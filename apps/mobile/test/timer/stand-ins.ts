export const timerStandIns = () => ({});
