import { extractText, getDocumentProxy } from 'unpdf';

/** pdf.js takes over the bytes that it is given, so it gets a copy. */
const open = (pdf) => getDocumentProxy(new Uint8Array(pdf));

/** Each page's text, with single spaces between the words. */
export async function pagesOfPdf(pdf) {
  const { text } = await extractText(await open(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const textOfPdf = async (pdf) => (await pagesOfPdf(pdf)).join(' ');

export const firstPageOfPdf = async (pdf) => (await open(pdf)).getPage(1);
