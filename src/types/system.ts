import type { ThemeMode } from './preferences';
import type { Listener, Unsubscribe } from './subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  /** The listener receives the new value of `isForeground`. */
  subscribe(listener: Listener<boolean>): Unsubscribe;
}

export interface AppWindow {
  /** Keeps the screen on until every caller has run its returned release function. */
  keepScreenOn(): () => void;
  /** Applies `themeMode` to the window background, system bars and next launch's splash. */
  setThemeMode(themeMode: ThemeMode): void;
}

/** A request never rejects. It resolves to true at once on Android versions that need no prompt. */
export interface RuntimePermissions {
  requestNotificationPermission(): Promise<boolean>;
  requestStoragePermission(): Promise<boolean>;
}

export interface TextClipboard {
  /** Rejects unless the clipboard holds `text` afterwards. */
  copyText(text: string): Promise<void>;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
}
