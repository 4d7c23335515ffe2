import { ActivityIndicator } from 'react-native';

import { t } from '../constants/i18n';
import { colors } from '../constants/theme';

export default function Spinner({ tone = 'accent', ...props }) {
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} {...props} />;
}
