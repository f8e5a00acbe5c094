import { fonts } from '../../src/theme';

// Taller than any glyph, so that dividing a glyph's offset by it gives the line index.
const MEASURING_LINE_HEIGHT = 200;

/** Maps between characters and lines on a hidden, unrotated copy of the text. */
export class LineMeasurer {
  private readonly element = document.createElement('div');
  private readonly textNode = this.element.appendChild(new Text());

  layOutText(body: string, fontSize: number, width: number): void {
    this.textNode.data = `${body.trimEnd()}\n`;
    this.element.style.cssText = `position: fixed; top: 0; visibility: hidden; width: ${width}px;
      white-space: pre-wrap; overflow-wrap: break-word;
      font: 600 ${fontSize}px/${MEASURING_LINE_HEIGHT}px ${fonts.semibold.fontFamily}`;
    document.documentElement.append(this.element);
  }

  getLastLineIndex(): number {
    return Math.round(this.element.offsetHeight / MEASURING_LINE_HEIGHT) - 1;
  }

  getLineIndex(characterIndex: number): number {
    const startIndex = Math.min(characterIndex, this.textNode.length - 1);
    const range = new Range();
    range.setStart(this.textNode, startIndex);
    range.setEnd(this.textNode, startIndex + 1);
    const { top, height } = range.getBoundingClientRect();
    return Math.floor((top + height / 2) / MEASURING_LINE_HEIGHT);
  }

  findLineStart(lineIndex: number): number {
    let lowIndex = 0;
    let highIndex = this.textNode.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (this.getLineIndex(middleIndex) < lineIndex) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }

  removeElement(): void {
    this.element.remove();
  }
}
