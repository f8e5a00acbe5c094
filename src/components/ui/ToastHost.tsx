import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { AppThemeProvider, useAppTheme } from '../../theme';
import Toast from './Toast';
import { useIsTopToastHost } from './ToastHostProvider';

/** A sheet is a separate Android window, so each screen and sheet has a host for the one toast. */
export default function ToastHost() {
  const { toasts } = useServices();
  const { isDark } = useAppTheme();
  const message = useStore(toasts);
  const isTopHost = useIsTopToastHost();
  const dismissToast = useCallback(() => toasts.dismissToast(), [toasts]);

  if (!message || !isTopHost) {
    return null;
  }
  return (
    <AppThemeProvider themeMode={isDark ? 'light' : 'dark'}>
      <Toast key={message.id} message={message} onDismiss={dismissToast} />
    </AppThemeProvider>
  );
}
