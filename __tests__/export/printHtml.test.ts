import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { buildPrintHtml } from '../../src/export/printHtml';

function findElements(html: string, tagName: string) {
  const document = new DOMParser().parseFromString(html, 'text/html');
  return Array.from(document.getElementsByTagName(tagName));
}

const readTexts = (html: string, tagName: string) =>
  findElements(html, tagName).map(element => element.textContent);

const readDirections = (body: string) =>
  findElements(buildPrintHtml('Title', body), 'p').map(element =>
    element.getAttribute('dir'),
  );

describe('buildPrintHtml', () => {
  test('keeps blank lines and indentation', () => {
    expect(readTexts(buildPrintHtml('Title', 'One\n\n  Two'), 'p')).toEqual([
      'One',
      '',
      '  Two',
    ]);
  });

  test('omits trailing blank lines', () => {
    expect(readTexts(buildPrintHtml('Title', 'One\n\n\n'), 'p')).toEqual([
      'One',
    ]);
  });

  test.each(['\r\n', '\r', '\u2028', '\u2029'])(
    'treats %j as a line break',
    lineBreak => {
      expect(buildPrintHtml('Title', `One${lineBreak}Two`)).toBe(
        buildPrintHtml('Title', 'One\nTwo'),
      );
    },
  );

  test('sets the direction of each paragraph', () => {
    expect(
      readDirections('Good evening\nمساء الخير\nBBC مساء الخير وأهلاً بكم'),
    ).toEqual(['ltr', 'rtl', 'rtl']);
  });

  test('gives a line without letters the direction of the script', () => {
    expect(readDirections('مساء الخير\n12:30')).toEqual(['rtl', 'rtl']);
  });

  test('references no resource', () => {
    expect(buildPrintHtml('Title', 'Body')).not.toMatch(
      /src=|href=|url\(|@import/,
    );
  });

  describe('for text that looks like markup', () => {
    const lines = fc
      .string({
        unit: fc.constantFrom(
          ...'<>&"\' a',
          '<script>',
          '</style>',
          '</title>',
          '</p>',
          '<!--',
          '&amp;',
          '&#60;',
          '$&',
          '<img src=x>',
        ),
      })
      .map(line => `${line}.`);
    const parameters = { seed: 62, numRuns: 100 };

    test('prints the title and body as typed', () => {
      fc.assert(
        fc.property(lines, lines, (title, body) => {
          const html = buildPrintHtml(title, body);
          expect([...readTexts(html, 'h1'), ...readTexts(html, 'p')]).toEqual([
            title,
            body,
          ]);
        }),
        parameters,
      );
    });

    test('adds no element', () => {
      const listTagNames = (html: string) =>
        findElements(html, '*').map(element => element.tagName);
      const expectedTagNames = listTagNames(buildPrintHtml('Title', 'Body'));
      fc.assert(
        fc.property(lines, lines, (title, body) => {
          expect(listTagNames(buildPrintHtml(title, body))).toEqual(
            expectedTagNames,
          );
        }),
        parameters,
      );
    });
  });
});
