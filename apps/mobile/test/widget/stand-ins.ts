export const widgetStandIns = () => ({});
