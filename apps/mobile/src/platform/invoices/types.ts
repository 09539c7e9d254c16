/** Puts a PDF where the platform's viewer can read it, and resolves to its URI. */
export type HoldPdf = (pdf: Uint8Array) => Promise<string>;

export interface PdfViewProps {
  uri: string;
  backgroundColor: string;
  onError: () => void;
}
