import { Text } from 'react-native';

import { colors, maxTextScale, typeScale } from '../constants/theme';

/** `variant` is a key of the type scale, and `tone` a key of the colours. */
export default function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={maxTextScale(variant)}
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
