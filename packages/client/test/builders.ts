import { addCard, boardById, boardColumns, createBoard } from '../src/index.ts';

/** A new board with its three columns, and one card in the first. */
export async function aBoardWithCard(
  device,
  { name = 'Storefront', title = 'Checkout flow', ...card } = {},
) {
  const boardId = await createBoard(device, { name });
  const { projectId, workspaceId } = await device.read(boardById(boardId));
  const columnIds = (await device.read(boardColumns(boardId))).map((column) => column.id);
  const cardId = await addCard(device, { boardId, columnId: columnIds[0], title, ...card });

  return { workspaceId, projectId, boardId, columnIds, cardId };
}
