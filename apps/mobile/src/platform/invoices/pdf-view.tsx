import { View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { writeCacheFile } from '../cache-files';
import type { HoldPdf, PdfViewProps } from './types';

let heldCount = 0;

/** Each gets a file of its own, so that a late download never replaces the PDF on screen. */
export const holdPdf: HoldPdf = (pdf) => writeCacheFile(`viewed-${++heldCount}.pdf`, pdf);

export function PdfView({ uri, backgroundColor, onError }: PdfViewProps) {
  return (
    <View aria-label="Invoice PDF" style={{ flex: 1 }}>
      <PdfRendererView source={uri} style={{ backgroundColor }} onError={onError} />
    </View>
  );
}
