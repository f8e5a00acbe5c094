import { Linking } from 'react-native';
import type { Adapters } from '../types/adapters';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceLifecycle } from './deviceLifecycle';
import { createDevicePermissions } from './devicePermissions';
import { createNativeAppWindow } from './nativeAppWindow';
import { createNativeAudioExporter } from './nativeAudioExporter';
import { createNativeOverlayHost } from './nativeOverlayHost';
import { createNitroDatabase } from './nitroDatabase';
import { createSystemClipboard } from './systemClipboard';
import { createSystemPrinter } from './systemPrinter';
import { createTtsSpeechEngine } from './ttsSpeechEngine';

export function createDeviceAdapters(): Adapters {
  const lifecycle = createDeviceLifecycle();
  return {
    appWindow: createNativeAppWindow(),
    audioExporter: createNativeAudioExporter(),
    clipboard: createSystemClipboard(),
    database: createNitroDatabase(),
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    fileStorage: createDeviceFileStorage(),
    lifecycle,
    linkOpener: { openUrl: url => Linking.openURL(url) },
    overlayHost: createNativeOverlayHost(),
    permissions: createDevicePermissions(lifecycle),
    printer: createSystemPrinter(),
    speechEngine: createTtsSpeechEngine(),
  };
}
