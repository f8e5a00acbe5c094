import type { PreviewPage } from '../PreviewPage';
import { ARABIC_SCRIPT, ENGLISH_SCRIPT, type ScreenState } from './ScreenState';

export const permissionStates: ScreenState[] = [
  {
    name: 'permission-gate',
    taps: [ENGLISH_SCRIPT, 'Prompter'],
    expectedText: 'Read over any app',
  },
  {
    name: 'permission-refused',
    taps: [ENGLISH_SCRIPT, 'Prompter', 'Open settings', 'Don’t allow'],
    expectedText: 'Overlay not allowed',
  },
];

function defineOverlayState(
  name: string,
  runSteps?: ScreenState['runSteps'],
  scriptTitle = ENGLISH_SCRIPT,
): ScreenState {
  return {
    name,
    taps: [scriptTitle],
    async runSteps(app) {
      await app.openPrompter();
      await runSteps?.(app);
    },
    expectedText: 'Prompter active',
  };
}

async function resizeToMinimum(app: PreviewPage) {
  await app.tapButtons(...Array(5).fill('Decrease text size'));
  await app.dragElement(app.getButton('Resize prompter'), -330, -270);
}

/** These show the preview's stand-in for the native window. */
export const overlayStates: ScreenState[] = [
  defineOverlayState('overlay'),
  defineOverlayState(
    'overlay-arabic',
    app => app.tapButtons('Adjust'),
    ARABIC_SCRIPT,
  ),
  defineOverlayState('overlay-countdown', app =>
    app.tapButtons('Adjust', 'Play'),
  ),
  defineOverlayState('overlay-playing', async app => {
    await app.tapButtons('Adjust', 'Play', 'Prompter text');
    await app.page.waitForTimeout(1400);
  }),
  defineOverlayState('overlay-rotated', app =>
    app.tapButtons('Rotate', 'Adjust'),
  ),
  defineOverlayState('overlay-mirrored', app => app.tapButtons('Mirror')),
  defineOverlayState('overlay-compact', resizeToMinimum),
  defineOverlayState('overlay-compact-adjust', async app => {
    await resizeToMinimum(app);
    await app.tapButtons('Adjust');
  }),
  defineOverlayState('overlay-minimized', app =>
    app.tapButtons('Back to Glidecue', 'Back'),
  ),
];
