import { hours, minutes } from '@focus/server/test/test-clock';

/** The server's jobs run, and each phone's timer notices, as its timeout would make it. */
async function pass({ world, phones }, durationMs: number) {
  await world.server.advance(durationMs);
  for (const { device } of phones) await device.timer.refresh();
}

export const faultSteps = {
  minutesPass: (turn) => pass(turn, minutes(turn.random.between(1, 30))),
  hoursPass: (turn) => pass(turn, hours(turn.random.between(8, 26))),

  goOffline: ({ phone, skip }) => (phone.line.isOnline() ? phone.line.setOnline(false) : skip()),

  async goOnline({ phone, skip }) {
    if (phone.line.isOnline()) skip();
    phone.line.setOnline(true);
    await phone.device.wake();
  },

  deliverDelayed: ({ phone, skip }) =>
    phone.line.hasDelayed() ? phone.line.deliverDelayed() : skip(),

  async restart({ world, phone }) {
    phone.device = await world.restart(phone.device);
  },

  /** Until its next reply from the server, the phone cannot know the right time. */
  setClock({ phone, random, history }) {
    phone.clockErrorMs = random.between(-hours(9), hours(9));
    history.wasClockSet = true;
  },
};
