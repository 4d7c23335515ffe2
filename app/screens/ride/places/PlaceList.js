import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { formatAddress } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { colors, space } from '../../../constants/theme';

const ICONS = { house: 'home-outline', street: 'trail-sign-outline', place: 'location-outline' };

export function PlaceList({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    >
      {children}
      <AppText variant="caption" tone="hint" centred style={styles.credit}>
        {t('common.mapCredit')}
      </AppText>
    </ScrollView>
  );
}

export function PlaceRow({ title, detail, icon, onPress }) {
  return (
    <Row
      icon={icon}
      title={title}
      detail={detail}
      trailing={null}
      onPress={onPress}
      style={styles.row}
    />
  );
}

/** A search result. A street with no house leads on to one, so it says what a tap will do. */
export function FoundPlace({ place, onPress }) {
  const { label, typedNumber, kind, inArea } = place;
  const details = [
    typedNumber ? t('place.unknownHouse') : place.detail,
    kind === 'street' && !typedNumber && t('place.chooseHouse'),
    !inArea && t('place.outsideTown'),
  ];
  return (
    <PlaceRow
      icon={typedNumber ? 'pin-outline' : ICONS[kind]}
      title={typedNumber ? `${label}, ${typedNumber}` : formatAddress(place)}
      detail={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  row: {
    minHeight: 56,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  credit: { padding: space.l },
});
