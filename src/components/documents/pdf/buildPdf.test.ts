import fontkit from '@pdf-lib/fontkit';
import { decodeFromBase64, PDFDocument } from 'pdf-lib';
import { createStatement } from '../../../../dev/testing/createStatement';
import { createTransaction } from '../../../../dev/testing/createTransaction';
import { readFont } from '../../../../dev/testing/readFont';
import { i18n } from '../../../i18n';
import { fonts } from '../../../theme';
import type { BuildOptions, PdfDescription } from '../types';
import { describeReceipt } from '../utils/describeReceipt';
import { describeStatement } from '../utils/describeStatement';
import { buildPdf } from './buildPdf';
import { PageWriter } from './PageWriter';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

function describeRows(rowCount: number) {
  return describeStatement(createStatement(rowCount), JANUARY, i18n.t, 'en');
}

async function buildDocument(
  description: PdfDescription,
  options?: BuildOptions
) {
  const drawText = jest.spyOn(PageWriter.prototype, 'drawText');
  const base64 = await buildPdf(
    { ...description, formatPageNumber: (page, count) => `${page}/${count}` },
    { readFont },
    options
  );
  const pageCount = (await PDFDocument.load(base64)).getPageCount();
  return { pageCount, lines: drawText.mock.calls.map(([text]) => text) };
}

afterEach(() => jest.restoreAllMocks());

test('a French receipt with an emoji keeps its amount and name', async () => {
  const transaction = createTransaction({
    type: 'transfer',
    amount: 120_000,
    counterpartyName: "N'Gabo Émile",
    note: 'Merci 🙏🏾',
  });

  const { lines, pageCount } = await buildDocument(
    describeReceipt(transaction, i18n.getFixedT('fr'), 'fr')
  );

  expect(pageCount).toBe(1);
  expect(lines).toEqual(
    expect.arrayContaining(['Reçu', '120\u00a0000\u00a0RWF', "N'Gabo Émile"])
  );
});

test('a word wider than its column wraps without losing a character', async () => {
  const note = 'W'.repeat(140);

  const { lines } = await buildDocument(
    describeReceipt(createTransaction({ note }), i18n.t, 'en')
  );

  const noteLines = lines.filter((line) => /^W+$/.test(line));
  expect(noteLines.length).toBeGreaterThan(1);
  expect(noteLines.join('')).toBe(note);
});

test('a long statement draws every row, with column labels and a number on each page', async () => {
  const { lines, pageCount } = await buildDocument(describeRows(80));

  expect(pageCount).toBeGreaterThan(2);
  expect(lines.filter((line) => line.startsWith('7K2M-'))).toHaveLength(80);
  expect(lines.filter((line) => line === 'Balance')).toHaveLength(pageCount);
  expect(lines).toContain(`${pageCount}/${pageCount}`);
});

test('a pending row is marked as provisional', async () => {
  const statement = createStatement(1, { status: 'pending' });

  const { lines } = await buildDocument(
    describeStatement(statement, JANUARY, i18n.t, 'en')
  );

  expect(lines).toContain('Provisional');
});

test('a timer can cancel the build between pages', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));

  await expect(
    buildDocument(describeRows(200), { signal: controller.signal, onProgress })
  ).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

// fontkit stores a subset's glyph offsets halved, so one odd offset blanks most text.
test.each([fonts.regular, fonts.semibold])(
  'every glyph of %s starts at an even offset',
  async (family) => {
    const font = fontkit.create(decodeFromBase64(await readFont(family)));
    const { offsets } = Reflect.get(font, 'loca') as { offsets: number[] };

    expect(offsets.length).toBeGreaterThan(100);
    expect(offsets.filter((offset) => offset % 2 === 1)).toHaveLength(0);
  }
);
