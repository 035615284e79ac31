import { type PDFFont, PDFHexString } from 'pdf-lib';

const MISSING_GLYPH = '□';
// Joiners, variation selectors and skin tones only modify an emoji.
const INVISIBLE_PATTERN = /\u200d|\ufe0e|\ufe0f|\ud83c[\udffb-\udfff]/g;

interface Glyph {
  hexCode: string;
  /** The advance at a font size of 1. */
  width: number;
}

/**
 * Measures and encodes text one cached character at a time. PDFFont shapes
 * every string again, which dominates the time of a long table.
 */
export class Typeface {
  private readonly glyphs = new Map<string, Glyph>();
  private readonly codePoints: Set<number | undefined>;

  constructor(readonly font: PDFFont) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  measureText(text: string, size: number): number {
    return (
      size * this.listGlyphs(text).reduce((sum, glyph) => sum + glyph.width, 0)
    );
  }

  encodeText(text: string): PDFHexString {
    const hexCodes = this.listGlyphs(text).map((glyph) => glyph.hexCode);
    return PDFHexString.of(hexCodes.join(''));
  }

  /** Breaks at spaces, and inside a word only if it is wider than a line. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    const fits = (line: string) => this.measureText(line, size) <= maxWidth;
    if (fits(text)) {
      return [text];
    }
    const pieces = text
      .split(' ')
      .flatMap((word) => (fits(word) ? [` ${word}`] : [' ', ...word]));
    const lines = [];
    let line = '';
    for (const piece of pieces) {
      if (!fits((line + piece).trim())) {
        lines.push(line.trim());
        line = '';
      }
      line += piece;
    }
    return [...lines, line.trim()];
  }

  private listGlyphs(text: string): Glyph[] {
    return Array.from(text.replace(INVISIBLE_PATTERN, ''), (character) =>
      this.getGlyph(character)
    );
  }

  private getGlyph(character: string): Glyph {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const isSupported = this.codePoints.has(character.codePointAt(0));
      const drawn = isSupported ? character : MISSING_GLYPH;
      glyph = {
        hexCode: this.font.encodeText(drawn).asString(),
        width: this.font.widthOfTextAtSize(drawn, 1),
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}
