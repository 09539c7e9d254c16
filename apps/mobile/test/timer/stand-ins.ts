/**
 * Keeps what the app has `shown` and `scheduled`. `tap` opens one, and `answer` is what the user
 * says when asked for permission.
 */
export function standInNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  const shown = [];
  const scheduled = new Map();
  let open;
  let tappedUrl;

  return {
    shown,
    scheduled,
    tap({ url }) {
      if (open) open(url);
      else tappedUrl = url;
    },

    worksWhenClosed: true,
    permission: async () => permission,
    async askPermission() {
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
    openSettings: async () => {},
    canBeExact: async () => true,
    askToBeExact: async () => {},

    async show(notification) {
      if (permission === 'granted') shown.push(notification);
    },
    async schedule(notification, time) {
      if (permission === 'granted') scheduled.set(notification.id, { ...notification, ...time });
    },
    scheduledIds: async () => [...scheduled.keys()],
    cancel: async (id) => void scheduled.delete(id),
    onOpen(listener) {
      open = listener;
      if (tappedUrl) open(tappedUrl);
      return () => (open = tappedUrl = undefined);
    },
  };
}

export const timerStandIns = (overrides = {}) => ({
  notifications: standInNotifications(),
  display: { listen: () => () => {}, show: async () => {}, setAlarms: async () => {} },
  push: null,
  ...overrides,
});
