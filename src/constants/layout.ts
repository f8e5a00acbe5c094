export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { tile: 8, field: 12, card: 16, sheet: 20, pill: 999 };

export const sizes = {
  addButton: 60,
  appBar: 56,
  button: 52,
  icon: 22,
  iconTile: 36,
  maxContentWidth: 640,
  row: 64,
  smallIcon: 20,
  touchTarget: 48,
};
