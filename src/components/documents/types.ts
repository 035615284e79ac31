export interface PdfColumn {
  label: string;
  /** The column's share of the page width, relative to the other columns. */
  weight: number;
  align?: 'right';
}

export interface PdfTable {
  type: 'table';
  columns: readonly PdfColumn[];
  rowCount: number;
  /** Called as pages fill. A cell's first line is black, and later ones gray. */
  getRow(index: number): string[];
}

export type PdfBlock =
  | { type: 'heading' | 'paragraph'; text: string }
  | { type: 'figure'; label: string; value: string }
  | { type: 'details'; rows: readonly { label: string; value: string }[] }
  | PdfTable;

/** A document's translated text, without its layout. */
export interface PdfContent {
  title: string;
  /** Identifies the document in the header of every page. */
  subtitle: string;
  blocks: readonly PdfBlock[];
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

export interface BuildOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface PdfDescription extends Omit<PdfContent, 'formatPageNumber'> {
  /** ASCII without spaces, because it becomes part of a file URL. */
  fileName: string;
}
