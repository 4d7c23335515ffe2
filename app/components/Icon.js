import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors, sizes } from '../constants/theme';

/** Decoration only: whatever holds an icon carries the label. */
export default function Icon({ name, size = sizes.icon, tone = 'accent' }) {
  // The box keeps its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
}
