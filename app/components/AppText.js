import { Text } from 'react-native';

import { colors, typeScale } from '../constants/theme';

// Large figures are readable already, and would not fit a small phone at twice the size.
const GROWTH_LIMITS = { title: 1.5, amount: 1.4, offer: 1.1 };

/** `variant` is a key of the type scale, and `tone` a key of the colours. */
export default function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={GROWTH_LIMITS[variant] ?? 2}
      style={[
        typeScale[variant],
        { color: colors[tone] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
