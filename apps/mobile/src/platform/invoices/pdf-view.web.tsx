import { PDF_TYPE } from '@focus/domain';
import { useEffect } from 'react';

import type { HoldPdf, PdfViewProps } from './types';

export const holdPdf: HoldPdf = (pdf) =>
  Promise.resolve(URL.createObjectURL(new Blob([new Uint8Array(pdf)], { type: PDF_TYPE })));

/** The browser's own viewer. One that has none offers the file as a download. */
export function PdfView({ uri, backgroundColor }: PdfViewProps) {
  useEffect(() => () => URL.revokeObjectURL(uri), [uri]);

  return (
    <iframe
      title="Invoice PDF"
      src={`${uri}#navpanes=0&view=FitH`}
      style={{ flex: 1, border: 0, backgroundColor }}
    />
  );
}
