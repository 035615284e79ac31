import type { TFunction } from 'i18next';
import type { FileStorage, SharedFile } from '../../../services';
import type { BuildOptions, PdfDescription } from '../types';

export function toPdfFile(name: string, content: string): SharedFile {
  return { name, content, encoding: 'base64', mimeType: 'application/pdf' };
}

export async function createPdfFile(
  { fileName, ...description }: PdfDescription,
  files: FileStorage,
  t: TFunction,
  options?: BuildOptions
): Promise<SharedFile> {
  // pdf-lib and fontkit are large, so they are evaluated on first use.
  const { buildPdf } = await import('../pdf/buildPdf');
  const formatPageNumber = (pageNumber: number, pageCount: number) =>
    t('documents.pageNumber', { pageNumber, pageCount });
  const content = { ...description, formatPageNumber };
  return toPdfFile(fileName, await buildPdf(content, files, options));
}
