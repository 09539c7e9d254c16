import {
  addCard,
  addSubtask,
  answerInvitation,
  boardMembers,
  createBoard,
  deleteBoard,
  editCard,
  editCardList,
  invite,
  moveCard,
  purgeCard,
  removeMember,
  restoreCard,
  tickSubtask,
  trashCard,
} from '../../src/index.ts';

const isTrashed = (card) => card.deletedAt !== null;
const toggle = (item) => (items) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

const ownSeatAsAdmin = ({ choose, phone }) =>
  choose('members', ({ userId, role }) => userId === phone.userId && role === 'admin');

export const boardSteps = {
  createBoard: ({ device, text }) => createBoard(device, { name: text }),

  async deleteBoard({ device, choose, note }) {
    const { id } = await choose('boards', ({ name }) => name !== 'Storefront');
    await deleteBoard(device, id);
    await note('deletions', { id });
  },

  async addCard({ device, choose, note, text }) {
    const { id: columnId, boardId } = await choose('columns');
    const id = await addCard(device, { boardId, columnId, title: text });
    await note('cards', { id, boardId, title: text });
  },

  async renameCard({ device, choose, note, text }) {
    const { id, boardId } = await choose('cards');
    await editCard(device, id, { title: text });
    await note('edits', { id, boardId, value: text });
  },

  async tagCard({ device, choose, random }) {
    const { id } = await choose('cards');
    await editCardList(device, id, 'tags', toggle(random.pick(['bug', 'design'])));
  },

  async assignCard({ device, choose }) {
    const card = await choose('cards');
    const { userId } = await choose('members', ({ boardId }) => boardId === card.boardId);
    await editCardList(device, card.id, 'assigneeIds', toggle(userId));
  },

  async moveCard({ device, choose }) {
    const card = await choose('cards');
    const column = await choose('columns', ({ boardId }) => boardId === card.boardId);
    await moveCard(device, card.id, { columnId: column.id });
  },

  addSubtask: async ({ device, choose, text }) =>
    addSubtask(device, (await choose('cards')).id, text),

  async tickSubtask({ device, choose }) {
    const { id, doneAt } = await choose('subtasks');
    await tickSubtask(device, id, doneAt === null);
  },

  trashCard: async ({ device, choose }) => trashCard(device, (await choose('cards')).id),

  restoreCard: async ({ device, choose }) =>
    restoreCard(device, (await choose('cards', isTrashed)).id),

  async purgeCard({ device, choose, note }) {
    const { id } = await choose('cards', isTrashed);
    await purgeCard(device, id);
    await note('deletions', { id });
  },

  /** The invitee accepts straight away, if their phone lets them. */
  async invite(turn) {
    const { boardId } = await ownSeatAsAdmin(turn);
    const seatedIds = (await turn.device.read(boardMembers(boardId))).map(({ userId }) => userId);
    const invitee = turn.random.pick(
      turn.phones.filter(({ userId }) => !seatedIds.includes(userId)),
    );
    if (!invitee) turn.skip();
    await invite(turn.device, { teamId: boardId, role: 'member', email: invitee.email });

    await invitee.device.sync.now();
    await boardSteps.acceptInvitation(turn.on(invitee));
  },

  async acceptInvitation({ device, choose }) {
    const { id } = await choose('received_invitations');
    await answerInvitation(device, { id, isAccepted: true });
  },

  async removeMember(turn) {
    const { boardId } = await ownSeatAsAdmin(turn);
    const { userId } = await turn.choose(
      'members',
      (member) => member.boardId === boardId && member.role !== 'admin',
    );
    await removeMember(turn.device, { boardId, userId });
    await turn.note('removals', { boardId, removedId: userId, atMs: turn.nowMs });
  },
};
