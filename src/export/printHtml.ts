import type { TextDirection } from '../types/text';
import { LETTER_PATTERN, LINE_BREAK_PATTERN } from '../utils/unicodePatterns';
import { getTextDirection } from '../utils/writingSystem';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

// A fixed element repeats on every page. Margin boxes, and so page numbers, need WebView 131+.
const STYLE_SHEET = `
@page {
  size: A4;
  margin: 2cm;
  @bottom-center {
    content: counter(page) " / " counter(pages);
    font: 9pt sans-serif;
    color: #666;
  }
}
body {
  margin: 0;
  font: 13pt/1.6 sans-serif;
  color: #000;
}
h1 {
  margin: 0 0 16pt;
  padding-bottom: 10pt;
  border-bottom: 1.5pt solid #ff5a4e;
  font-size: 22pt;
  line-height: 1.3;
  break-after: avoid;
}
p {
  margin: 0;
  min-height: 1.6em;
}
h1, p {
  white-space: pre-wrap;
  overflow-wrap: break-word;
  tab-size: 4;
}
.watermark {
  position: fixed;
  top: 50%;
  left: 0;
  width: 100%;
  transform: translateY(-50%) rotate(-45deg);
  font: bold 44pt/1 sans-serif;
  text-align: center;
  white-space: nowrap;
  opacity: 0.08;
}`;

/** Sufficient for element content. The user's text never goes into an attribute. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, character => HTML_ENTITIES[character]);
}

/** A line without letters, such as a time code, follows `defaultDirection`. */
function buildElement(
  tagName: 'h1' | 'p',
  text: string,
  defaultDirection: TextDirection,
): string {
  const direction = LETTER_PATTERN.test(text)
    ? getTextDirection(text)
    : defaultDirection;
  return `<${tagName} dir="${direction}">${escapeHtml(text)}</${tagName}>`;
}

/** Returns a self-contained document that loads nothing and needs no JavaScript. */
export function buildPrintHtml(title: string, body: string): string {
  const bodyDirection = getTextDirection(body);
  // Trailing blank lines would print as empty pages.
  const paragraphs = body
    .trimEnd()
    .split(LINE_BREAK_PATTERN)
    .map(line => buildElement('p', line, bodyDirection));

  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<div class="watermark" aria-hidden="true">Teleprompter script</div>
${buildElement('h1', title, bodyDirection)}
${paragraphs.join('\n')}
</body>
</html>`;
}
