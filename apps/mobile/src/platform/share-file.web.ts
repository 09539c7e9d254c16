import { MINUTE_MS } from '@focus/domain';

import type { ShareFile } from './share-file-types';

export const shareFile: ShareFile = ({ name, mimeType, content }) => {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();

  // Nothing tells when the browser has finished reading it.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
};
