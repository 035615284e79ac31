import {
  beginText,
  endText,
  grayscale,
  moveText,
  PageSizes,
  type PDFDocument,
  PDFName,
  type PDFPage,
  setFillingGrayscaleColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';
import type { PdfContent } from '../types';
import type { Typeface } from './Typeface';

export interface TextStyle {
  weight: 'regular' | 'semibold';
  size: number;
  isMuted?: boolean;
}

export interface Cell {
  weight: number;
  align?: 'right';
  paragraphs: { text: string; style: TextStyle }[];
}

interface Line {
  text: string;
  style: TextStyle;
  align?: 'right';
  /** The line's left edge, or its right edge when aligned right. */
  x: number;
  /** The baseline's distance below the top of the row. */
  offset: number;
}

interface Row {
  lines: Line[];
  height: number;
}

// Lengths are in points, and y grows upwards from the bottom of the page.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 40;
const RIGHT_EDGE = PAGE_WIDTH - MARGIN;
const CONTENT_TOP = PAGE_HEIGHT - 92;
const CONTENT_BOTTOM = 52;
const COLUMN_GAP = 8;
const LINE_HEIGHT = 1.35;
const LOGO_SIZE = 36;
const MUTED_GRAY = 0.35;
const RULE_GRAY = 0.8;

const titleStyle: TextStyle = { weight: 'semibold', size: 16 };
const captionStyle: TextStyle = { weight: 'regular', size: 9, isMuted: true };

/** Fills A4 pages from the top, each with the logo, the title and a number. */
export class PageWriter {
  private page: PDFPage;
  private y = CONTENT_TOP;

  constructor(
    private readonly document: PDFDocument,
    private readonly typefaces: Record<TextStyle['weight'], Typeface>,
    private readonly content: PdfContent
  ) {
    this.page = document.addPage(PageSizes.A4);
    this.drawHeader();
  }

  addPage() {
    this.page = this.document.addPage(PageSizes.A4);
    this.y = CONTENT_TOP;
    this.drawHeader();
  }

  addSpace(height: number) {
    this.y -= height;
  }

  hasSpace(height: number): boolean {
    return this.y - height >= CONTENT_BOTTOM;
  }

  /** Wraps cells side by side across the page, with `padding` above and below. */
  layOutRow(cells: readonly Cell[], padding: number): Row {
    const totalWeight = cells.reduce((sum, cell) => sum + cell.weight, 0);
    const totalWidth = RIGHT_EDGE - MARGIN - COLUMN_GAP * (cells.length - 1);
    const row: Row = { lines: [], height: 0 };
    let left = MARGIN;
    for (const { weight, align, paragraphs } of cells) {
      const width = (totalWidth * weight) / totalWeight;
      const x = align ? left + width : left;
      let top = padding;
      for (const { text: paragraph, style } of paragraphs) {
        const typeface = this.typefaces[style.weight];
        for (const text of typeface.wrapText(paragraph, style.size, width)) {
          row.lines.push({ text, style, align, x, offset: top + style.size });
          top += style.size * LINE_HEIGHT;
        }
      }
      row.height = Math.max(row.height, top + padding);
      left += width + COLUMN_GAP;
    }
    return row;
  }

  /** Draws the row, on a new page if it does not fit on this one. */
  drawRow({ lines, height }: Row) {
    if (!this.hasSpace(height)) {
      this.addPage();
    }
    for (const { text, style, x, offset, align } of lines) {
      this.drawText(text, style, x, this.y - offset, align);
    }
    this.y -= height;
  }

  drawRule(gray = RULE_GRAY) {
    this.page.drawLine({
      start: { x: MARGIN, y: this.y },
      end: { x: RIGHT_EDGE, y: this.y },
      thickness: 0.5,
      color: grayscale(gray),
    });
  }

  /** Call last, when the page count is known. */
  drawPageNumbers() {
    const pages = this.document.getPages();
    pages.forEach((page, index) => {
      this.page = page;
      const text = this.content.formatPageNumber(index + 1, pages.length);
      this.drawText(text, captionStyle, RIGHT_EDGE, MARGIN - 8, 'right');
    });
  }

  drawText(
    text: string,
    { weight, size, isMuted }: TextStyle,
    x: number,
    y: number,
    align?: 'right'
  ) {
    const typeface = this.typefaces[weight];
    this.page.pushOperators(
      beginText(),
      setFillingGrayscaleColor(isMuted ? MUTED_GRAY : 0),
      setFontAndSize(weight, size),
      moveText(align ? x - typeface.measureText(text, size) : x, y),
      showText(typeface.encodeText(text)),
      endText()
    );
  }

  private drawHeader() {
    for (const [weight, { font }] of Object.entries(this.typefaces)) {
      this.page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    const { title, subtitle } = this.content;
    const top = PAGE_HEIGHT - MARGIN + 4;
    this.drawLogo(top);
    this.drawText('Agaseke', titleStyle, MARGIN + LOGO_SIZE + 10, top - 24);
    this.drawText(title, titleStyle, RIGHT_EDGE, top - 16, 'right');
    this.drawText(subtitle, captionStyle, RIGHT_EDGE, top - 31, 'right');
    this.drawRule(0);
  }

  /** The mark of assets/logo.svg, in black and white. */
  private drawLogo(top: number) {
    const placement = { x: MARGIN, y: top, scale: LOGO_SIZE / 100 };
    this.page.drawSvgPath(
      'M24 0H76A24 24 0 0 1 100 24V76A24 24 0 0 1 76 100H24A24 24 0 0 1 0 76V24A24 24 0 0 1 24 0z',
      { ...placement, color: grayscale(0) }
    );
    this.page.drawSvgPath(
      'M50 11L72 49H28zM28 53h44l-3 31a5 5 0 0 1-5 4H36a5 5 0 0 1-5-4z',
      { ...placement, color: grayscale(1) }
    );
    this.page.drawSvgPath('M27 76l11.5-13L50 76l11.5-13L73 76', {
      ...placement,
      borderColor: grayscale(0),
      borderWidth: 5,
    });
  }
}
