/** A home screen with no widget on it. The widget's own tests use the real adapters. */
export function widgetStandIns() {
  const homeScreen = {
    dayCount: 1,
    register: () => () => {},
    heldTicks: async () => [],
    show: async () => {},
  };
  return { homeScreen };
}
