import type { TextStyle } from 'react-native';

// Android 8 cannot select a numeric weight within a family, so each weight is its own family.
// `fontWeight` still applies to the system fonts that draw Arabic, Chinese and other writing systems.
export const fonts = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter-Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Inter-SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter-Bold', fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export const typography = {
  display: { ...fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { ...fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { ...fonts.semibold, fontSize: 17, lineHeight: 24 },
  script: { ...fonts.regular, fontSize: 17, lineHeight: 28 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { ...fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  footnote: { ...fonts.medium, fontSize: 11, lineHeight: 13 },
} satisfies Record<string, TextStyle>;
