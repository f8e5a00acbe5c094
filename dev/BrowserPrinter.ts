import { FakePrinter } from '../test/fakes/FakePrinter';

/** Opens the browser's print dialog on the document that the phone would print. */
export class BrowserPrinter extends FakePrinter {
  private frame: HTMLIFrameElement | null = null;

  override async printHtml(html: string, jobName: string): Promise<void> {
    await super.printHtml(html, jobName);
    const frame = document.createElement('iframe');
    frame.hidden = true;
    // Scripts stay disabled, as they are in the phone's WebView.
    frame.sandbox.add('allow-modals', 'allow-same-origin');
    frame.srcdoc = html;
    frame.addEventListener('load', () => frame.contentWindow?.print());
    this.frame?.remove();
    this.frame = frame;
    document.body.append(frame);
  }
}
