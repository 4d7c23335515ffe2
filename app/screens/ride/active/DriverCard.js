import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import CarPicture from '../../../components/CarPicture';
import Panel from '../../../components/Panel';
import { t } from '../../../constants/i18n';
import { colors, space } from '../../../constants/theme';

const RUSSIAN_PLATE = /^(\D)(\d{3})(\D{2})(\d{2,3})$/;

function Plate({ plate }) {
  const [, letter, digits, letters, region] = plate.replaceAll(' ', '').match(RUSSIAN_PLATE) ?? [];
  return (
    <View accessible role="img" aria-label={t('active.plate', { plate })} style={styles.plate}>
      <AppText variant="title" tone="onAccent" maxScale={1.2} style={styles.number}>
        {region ? `${letter}\u2009${digits}\u2009${letters}` : plate}
      </AppText>
      {region && (
        <AppText variant="strong" tone="onAccent" maxScale={1.2} style={styles.region}>
          {region}
        </AppText>
      )}
    </View>
  );
}

export default function DriverCard({ order: { driver, tariff } }) {
  return (
    <Panel style={styles.card}>
      <View style={styles.texts}>
        <Plate plate={driver.plate} />
        <AppText>
          {driver.carModel}, {driver.color}
        </AppText>
      </View>
      <View style={styles.driver}>
        <CarPicture tariff={tariff} width={84} />
        <AppText variant="caption" tone="secondary" centred numberOfLines={2}>
          {driver.name}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.m },
  texts: { flex: 1, alignItems: 'flex-start', gap: 6 },
  driver: { width: 84, alignItems: 'center' },
  plate: { flexDirection: 'row', borderRadius: 6, backgroundColor: colors.text },
  number: { flexShrink: 1, paddingHorizontal: space.s, paddingVertical: 2 },
  region: {
    paddingHorizontal: 6,
    paddingTop: 4,
    borderLeftWidth: 1.5,
    borderLeftColor: colors.ground,
  },
});
