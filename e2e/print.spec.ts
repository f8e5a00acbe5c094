import { execFileSync } from 'node:child_process';
import { expect, type Page, test } from '@playwright/test';
import { buildPrintHtml } from '../src/export/printHtml';
import { generateProse } from '../test/generateProse';

const A4_WIDTH_PT = 595.3;
const MARGIN_PT = 56.7;
const TOLERANCE_PT = 1.5;
const WATERMARK = 'Teleprompter script';
const MARKUP =
  '<script>alert(1)</script> R&D &amp; </style> <img src="logo.png">';

const ARABIC_PARAGRAPH =
  'مساء الخير وأهلا بكم. نبدأ نشرتنا الليلة بأخبار الطقس ثم ننتقل إلى أبرز ما حدث اليوم في المدينة، ونختم بجولة في أخبار الرياضة والثقافة.';

const SCRIPTS = {
  English: {
    title: 'Product launch',
    body: `https://example.com/${'long_path'.repeat(30)}\n\n${generateProse(1200, 74)}`,
  },
  Arabic: { title: 'نشرة المساء', body: `${ARABIC_PARAGRAPH}\n\n`.repeat(30) },
};

async function printToPdf(
  page: Page,
  title: string,
  body: string,
): Promise<string> {
  const path = test.info().outputPath('script.pdf');
  await page.setContent(buildPrintHtml(title, body));
  await page.pdf({ path, preferCSSPageSize: true });
  return path;
}

function extractText(pdfPath: string, mode: '-raw' | '-bbox'): string {
  return execFileSync('pdftotext', [mode, pdfPath, '-'], { encoding: 'utf8' });
}

/** Removes what extraction does not preserve: spacing, bidi marks and presentation forms. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

function extractPages(pdfPath: string): string[] {
  return extractText(pdfPath, '-raw')
    .split('\f')
    .slice(0, -1)
    .map(normalizeText);
}

/** Extraction reorders the letters of Arabic ligatures. */
const sortCharacters = (text: string) => [...text].sort().join('');

test.use({ javaScriptEnabled: false });

for (const [language, { title, body }] of Object.entries(SCRIPTS)) {
  test.describe(`a printed ${language} script`, () => {
    let pdfPath: string;

    test.beforeEach(async ({ page }) => {
      pdfPath = await printToPdf(page, title, body);
    });

    test('has several A4 pages', () => {
      expect(
        execFileSync('pdfinfo', [pdfPath], { encoding: 'utf8' }),
      ).toContain('(A4)');
      expect(extractPages(pdfPath).length).toBeGreaterThan(2);
    });

    test('has the watermark and a number on every page', () => {
      const pages = extractPages(pdfPath);
      for (const [index, pageText] of pages.entries()) {
        expect(pageText).toContain(normalizeText(WATERMARK));
        expect(pageText).toContain(`${index + 1}/${pages.length}`);
      }
    });

    test('has every character of the text', () => {
      const pages = extractPages(pdfPath);
      const decorations = pages.map(
        (_, index) => `${WATERMARK}${index + 1}/${pages.length}`,
      );
      const expectedText = normalizeText(
        [title, body, ...decorations].join(''),
      );
      expect(sortCharacters(pages.join(''))).toBe(sortCharacters(expectedText));
    });

    test('stays inside the 2 cm side margins', () => {
      const edges = [
        ...extractText(pdfPath, '-bbox').matchAll(/x(?:Min|Max)="([\d.]+)"/g),
      ].map(match => Number(match[1]));
      expect(Math.min(...edges)).toBeGreaterThan(MARGIN_PT - TOLERANCE_PT);
      expect(Math.max(...edges)).toBeLessThan(
        A4_WIDTH_PT - MARGIN_PT + TOLERANCE_PT,
      );
    });
  });
}

test('markup in the title and body prints as typed', async ({ page }) => {
  const [pageText] = extractPages(
    await printToPdf(page, MARKUP, `Body ${MARKUP}`),
  );
  expect(pageText).toContain(normalizeText(`${MARKUP} Body ${MARKUP}`));
});
