export const colors = {
  ground: '#000000',
  sheet: '#111111',
  card: '#1A1A1A',
  panel: '#04223A',
  banner: '#0B2633',
  accent: '#FFC107',
  accentTint: 'rgba(255, 193, 7, 0.15)',
  onAccent: '#000000',
  text: '#FFFFFF',
  secondary: '#CCCCCC',
  hint: '#AAAAAA',
  hairline: '#333333',
  success: '#4CAF50',
  danger: '#FF4444',
  scrim: 'rgba(0, 0, 0, 0.8)',
};

export const radii = { control: 10, card: 12, panel: 16, sheet: 20, banner: 40 };

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 30 };

export const sizes = { control: 50, target: 48, icon: 22, column: 520 };

export const fonts = { medium: 'Inter_500Medium', bold: 'Inter_700Bold' };

export const typeScale = {
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  item: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  amount: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  offer: { fontFamily: fonts.bold, fontSize: 50, lineHeight: 60 },
};
