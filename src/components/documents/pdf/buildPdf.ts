import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from 'pdf-lib';
import type { FileStorage } from '../../../services';
import { fonts } from '../../../theme';
import type { BuildOptions, PdfBlock, PdfContent, PdfTable } from '../types';
import { type Cell, PageWriter, type TextStyle } from './PageWriter';
import { Typeface } from './Typeface';

const BLOCK_GAP = 14;
/** Keeps a heading on the page of the first rows below it. */
const MIN_SECTION_HEIGHT = 90;
/** Saving compresses one page for every two objects between yields. */
const OBJECTS_PER_YIELD = 4;

const styles = {
  heading: { weight: 'semibold', size: 13 },
  figure: { weight: 'semibold', size: 24 },
  label: { weight: 'regular', size: 11, isMuted: true },
  value: { weight: 'semibold', size: 11 },
  paragraph: { weight: 'regular', size: 10 },
  columnLabel: { weight: 'semibold', size: 8 },
  cell: { weight: 'regular', size: 8 },
  cellDetail: { weight: 'regular', size: 7.5, isMuted: true },
} satisfies Record<string, TextStyle>;

function createCell(text: string, style: TextStyle, weight = 1): Cell {
  return { weight, paragraphs: [{ text, style }] };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function drawTable(
  writer: PageWriter,
  { columns, rowCount, getRow }: PdfTable,
  { signal, onProgress }: BuildOptions
) {
  const header = writer.layOutRow(
    columns.map(({ label, weight, align }) => ({
      ...createCell(label, styles.columnLabel, weight),
      align,
    })),
    5
  );
  function drawHeader() {
    writer.drawRow(header);
    writer.drawRule(0);
  }

  drawHeader();
  for (let index = 0; index < rowCount; index++) {
    const cells = getRow(index).map((cellText, columnIndex) => ({
      ...columns[columnIndex],
      paragraphs: cellText.split('\n').map((text, lineIndex) => ({
        text,
        style: lineIndex === 0 ? styles.cell : styles.cellDetail,
      })),
    }));
    const row = writer.layOutRow(cells, 3);
    if (!writer.hasSpace(row.height)) {
      onProgress?.(index / rowCount);
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new Error(`PDF build was aborted at row ${index}`);
      }
      writer.addPage();
      drawHeader();
    }
    writer.drawRow(row);
    writer.drawRule();
  }
}

async function drawBlock(
  writer: PageWriter,
  block: PdfBlock,
  options: BuildOptions
) {
  const drawLine = (text: string, style: TextStyle) =>
    writer.drawRow(writer.layOutRow([createCell(text, style)], 0));

  switch (block.type) {
    case 'heading':
      if (!writer.hasSpace(MIN_SECTION_HEIGHT)) {
        writer.addPage();
      }
      writer.addSpace(BLOCK_GAP);
      return drawLine(block.text, styles.heading);
    case 'paragraph':
      writer.addSpace(BLOCK_GAP);
      return drawLine(block.text, styles.paragraph);
    case 'figure':
      writer.addSpace(BLOCK_GAP);
      drawLine(block.label, styles.label);
      return drawLine(block.value, styles.figure);
    case 'details':
      writer.addSpace(BLOCK_GAP / 2);
      for (const { label, value } of block.rows) {
        const cells: Cell[] = [
          createCell(label, styles.label, 2),
          { ...createCell(value, styles.value, 3), align: 'right' },
        ];
        writer.drawRow(writer.layOutRow(cells, 4));
        writer.drawRule();
      }
      return undefined;
    case 'table':
      writer.addSpace(BLOCK_GAP / 2);
      return drawTable(writer, block, options);
  }
}

/** Lays out `content`, and returns the PDF in Base64. */
export async function buildPdf(
  content: PdfContent,
  files: Pick<FileStorage, 'readFont'>,
  options: BuildOptions = {}
): Promise<string> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(`${content.title} ${content.subtitle}`);

  async function embedTypeface(family: string) {
    const fontFile = await files.readFont(family);
    return new Typeface(await document.embedFont(fontFile, { subset: true }));
  }
  const typefaces = {
    regular: await embedTypeface(fonts.regular),
    semibold: await embedTypeface(fonts.semibold),
  };

  const writer = new PageWriter(document, typefaces, content);
  for (const block of content.blocks) {
    await drawBlock(writer, block, options);
  }
  writer.drawPageNumbers();
  return document.saveAsBase64({ objectsPerTick: OBJECTS_PER_YIELD });
}
