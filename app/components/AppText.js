import { Platform, Text } from 'react-native';

import { colors, typeScale } from '../constants/theme';

// Large figures are readable already, and would not fit a small phone at twice the size.
const MAX_SCALES = { title: 1.5, amount: 1.4, offer: 1.1 };

const inRem = (pixels, maxScale) => pixels && `min(${pixels / 16}rem, ${pixels * maxScale}px)`;

/** A phone scales text by itself; a browser does so only for sizes in rem. */
export const scalableType = (type, maxScale = 2) =>
  Platform.OS === 'web'
    ? {
        ...type,
        fontSize: inRem(type.fontSize, maxScale),
        lineHeight: inRem(type.lineHeight, maxScale),
      }
    : type;

/** `variant` is a key of the type scale, and `tone` a key of the colours. */
export default function AppText({
  variant = 'body',
  tone = 'text',
  maxScale = MAX_SCALES[variant] ?? 2,
  centred,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        scalableType(typeScale[variant], maxScale),
        { color: colors[tone] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
