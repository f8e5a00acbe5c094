import { PROMPTER_RANGES } from '../constants/preferences';
import type { OverlayRequest, OverlayScript } from '../types/overlay';
import type { OverlaySettings } from '../types/preferences';
import type { Script } from '../types/script';
import { getSavedCharacterIndex } from '../utils/scrollOffset';
import { hasWordSpacing } from '../utils/writingSystem';

export function buildOverlayScript(script: Script): OverlayScript {
  const wasReadToEnd = script.lastScrollOffset >= 1;
  return {
    scriptId: script.id,
    bodyRevision: script.bodyRevision,
    characterIndex: wasReadToEnd ? 0 : getSavedCharacterIndex(script),
    body: script.body,
    wordCount: script.wordCount,
    hasWordSpacing: hasWordSpacing(script.body),
  };
}

export function buildOverlayRequest(
  script: Script,
  saved: OverlaySettings,
): OverlayRequest {
  return {
    script: buildOverlayScript(script),
    settings: {
      speed: saved.speed,
      fontSize: saved.fontSize,
      lineSpacing: saved.lineSpacing,
      opacity: saved.opacity,
      countdownSeconds: saved.countdownSeconds,
      mirrored: saved.mirrored,
      textRotation: saved.textRotation,
      adjustPanelOpen: saved.adjustPanelOpen,
    },
    ranges: PROMPTER_RANGES,
    portraitFrame: saved.portraitFrame,
    landscapeFrame: saved.landscapeFrame,
  };
}
