import type { ColorToken } from '../../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'plain';

interface ButtonColors {
  container: ColorToken | null;
  content: ColorToken;
}

export const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surfaceVariant', content: 'onSurface' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  plain: { container: null, content: 'onSurface' },
};
