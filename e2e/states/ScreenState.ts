import type { PreviewPage } from '../PreviewPage';

export interface ScreenState {
  name: string;
  /** Defaults to "samples"; null is a fresh install. */
  scenario?: string | null;
  /** Buttons to tap after launch. */
  taps?: (string | RegExp)[];
  /** Runs after `taps`. */
  runSteps?: (app: PreviewPage) => Promise<unknown>;
  /** Text that proves the state was reached. */
  expectedText: string | RegExp;
}

export const ENGLISH_SCRIPT = 'Welcome everyone.';
export const ARABIC_SCRIPT = 'نشرة المساء';
export const CHINESE_SCRIPT = '新品发布会';
export const LONG_TITLE_SCRIPT = /^Quarterly town hall/;
