import { CardChunk, EntryChunk, ImportReference, ImportStart } from '@focus/domain';

import { authenticate } from '../accounts/authenticate.ts';
import type { App } from '../http/create-http-app.ts';
import type { Services } from '../services.ts';
import { addCards } from './add-cards.ts';
import { addEntries } from './add-entries.ts';
import { finishImport, startImport, withinImport } from './import-record.ts';
import { undoSome } from './undo.ts';

/** Each request is one short transaction, and repeating it adds nothing. */
export function importRoutes(app: App, services: Services): void {
  app.post('/api/imports/start', { schema: { body: ImportStart } }, async (request) => {
    const { userId } = await authenticate(services, request);
    return startImport(services, userId, request.body);
  });

  app.post('/api/imports/entries', { schema: { body: EntryChunk } }, (request) =>
    withinImport(services, request, (context) => addEntries(context, request.body)),
  );

  app.post('/api/imports/cards', { schema: { body: CardChunk } }, (request) =>
    withinImport(services, request, (context) => addCards(context, request.body)),
  );

  app.post('/api/imports/finish', { schema: { body: ImportReference } }, async (request) => {
    await withinImport(services, request, finishImport);
    return {};
  });

  app.post('/api/imports/undo', { schema: { body: ImportReference } }, (request) =>
    withinImport(services, request, undoSome),
  );
}
