import { Platform } from 'react-native';
import NativeOverlay from '../specs/NativeOverlay';
import type { OverlayHost, PrompterSettings } from '../types/overlay';

const ANDROID_9_API_LEVEL = 28;
const ANDROID_8_GRANT_DELAY_MS = 3000;

export function createNativeOverlayHost(): OverlayHost {
  const isAndroid8 = Number(Platform.Version) < ANDROID_9_API_LEVEL;
  return {
    permissionGrantDelayMs: isAndroid8 ? ANDROID_8_GRANT_DELAY_MS : 0,
    canDrawOverlays: () => NativeOverlay.canDrawOverlays(),
    openSettings: () => NativeOverlay.openSettings(),
    startOverlay: request => NativeOverlay.startOverlay(request),
    updateScript: script => NativeOverlay.updateScript(script),
    updateOverlaySettings: changes =>
      NativeOverlay.updateOverlaySettings(changes),
    resetOverlayFrames: () => NativeOverlay.resetOverlayFrames(),
    stopOverlay: () => NativeOverlay.stopOverlay(),

    subscribe(listener) {
      const subscriptions = [
        NativeOverlay.onOpened(({ scriptId }) =>
          listener({ type: 'opened', scriptId }),
        ),
        NativeOverlay.onClosed(() => listener({ type: 'closed' })),
        NativeOverlay.onFrameChanged(({ isLandscape, frame }) =>
          listener({ type: 'frameChanged', isLandscape, frame }),
        ),
        NativeOverlay.onSettingsChanged(changes =>
          // The spec widens `textRotation` to number.
          listener({
            type: 'settingsChanged',
            changes: changes as Partial<PrompterSettings>,
          }),
        ),
        NativeOverlay.onPositionChanged(position =>
          listener({ type: 'positionChanged', position }),
        ),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
