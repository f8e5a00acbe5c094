import { expect } from '@playwright/test';
import type { PreviewPage } from '../PreviewPage';
import { appStates } from './appStates';
import { overlayStates, permissionStates } from './overlayStates';
import type { ScreenState } from './ScreenState';
import { editorStates, libraryStates } from './scriptStates';
import { exportStates, speechStates } from './speechStates';

const ANIMATION_DURATION_MS = 600;

/** The states that the React Native app draws. */
export const APP_STATES = [
  ...libraryStates,
  ...editorStates,
  ...permissionStates,
  ...speechStates,
  ...exportStates,
  ...appStates,
];

export const ALL_STATES = [...APP_STATES, ...overlayStates];

export async function openState(
  app: PreviewPage,
  { scenario = 'samples', taps = [], runSteps, expectedText }: ScreenState,
) {
  await app.launchApp(scenario);
  await app.tapButtons(...taps);
  await runSteps?.(app);
  await expect(
    app.page.getByText(expectedText).filter({ visible: true }),
  ).not.toHaveCount(0);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
}
