import { type Device, draftPdf, invoiceFile, invoicePdf } from '@focus/client';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDevice } from '../../data/app-context';
import { explainFailure } from '../../data/use-action';
import { useShareFile } from '../../data/use-share-file';
import { holdPdf, PdfView } from '../../platform/invoices/pdf-view';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useColors } from '../../ui/theme';

export function DraftPdfScreen() {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();

  return (
    <Screen title="Preview" scroll={false}>
      <DownloadedPdf download={draftPdf} id={draftId} />
    </Screen>
  );
}

export function InvoicePdfScreen() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const share = useShareFile(invoiceFile);

  return (
    <Screen
      title="Invoice PDF"
      scroll={false}
      headerActions={
        <IconButton label="Share PDF" icon={Share} onPress={() => share.run(invoiceId)} />
      }
    >
      <DownloadedPdf download={invoicePdf} id={invoiceId} />
    </Screen>
  );
}

function DownloadedPdf({
  download,
  id,
}: {
  download: (device: Device, id: string) => Promise<Uint8Array>;
  id: string;
}) {
  const device = useDevice();
  const colors = useColors();
  const [result, setResult] = useState<{ uri: string } | { failure: string }>();

  useEffect(() => {
    if (result) return;
    download(device, id)
      .then(holdPdf)
      .then(
        (uri) => setResult({ uri }),
        (error: unknown) => setResult({ failure: explainFailure(device, error) }),
      );
  }, [device, download, id, result]);

  if (!result) {
    return (
      <ActivityIndicator
        aria-label="Loading the PDF"
        size="large"
        color={colors.accent}
        style={styles.fill}
      />
    );
  }
  if ('failure' in result) {
    return (
      <EmptyState
        icon={FileX}
        title="No PDF to show"
        message={result.failure}
        action={{ label: 'Try again', onPress: () => setResult(undefined) }}
      />
    );
  }
  return (
    <PdfView
      uri={result.uri}
      backgroundColor={colors.well}
      onError={() => setResult({ failure: 'This device could not open it.' })}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
