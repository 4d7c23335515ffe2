import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatChange, formatMoney } from '../constants/format';
import { t } from '../constants/i18n';
import { tariffName } from '../constants/tariffs';
import { colors, radii, space } from '../constants/theme';
import AppText from './AppText';
import CarPicture from './CarPicture';
import Touch from './Touch';

function TariffCard({ code, price, isExact, extra, isChosen, onPress }) {
  const tone = isChosen ? 'onAccent' : 'text';
  return (
    <Touch
      role="radio"
      aria-checked={isChosen}
      label={[tariffName(code), price, extra && t('tariffs.overEconomy', { extra })]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <CarPicture tariff={code} width={64} />
      <AppText variant="caption" tone={isChosen ? 'onAccent' : 'secondary'}>
        {tariffName(code)}
      </AppText>
      <AppText variant={isExact ? 'button' : 'strong'} tone={tone}>
        {price}
      </AppText>
      {extra ? (
        <View style={styles.extra}>
          <AppText variant="caption" tone="accent" maxScale={1.2}>
            {extra}
          </AppText>
        </View>
      ) : null}
    </Touch>
  );
}

/** `prices` are by tariff code. Without them each card shows the tariff's lowest fare. */
export default function TariffCarousel({ tariffs, prices, value, onChange }) {
  const scroller = useRef(null);
  const [firstIndex] = useState(tariffs.findIndex(({ code }) => code === value));
  // A remembered tariff may lie past the edge of a small phone.
  useEffect(() => {
    if (firstIndex > 2) scroller.current.scrollToEnd({ animated: false });
  }, [firstIndex]);

  const amounts = prices ?? Object.fromEntries(tariffs.map((each) => [each.code, each.minFare]));
  const extra = formatChange(amounts.comfort - amounts.economy);
  const priceOf = (code) =>
    prices ? formatMoney(amounts[code]) : t('tariffs.from', { price: formatMoney(amounts[code]) });

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scroller}
        horizontal
        role="radiogroup"
        aria-label={t('tariffs.title')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {tariffs.map(({ code }) => (
          <TariffCard
            key={code}
            code={code}
            price={priceOf(code)}
            isExact={Boolean(prices)}
            extra={code === 'comfort' && extra}
            isChosen={code === value}
            onPress={() => onChange(code)}
          />
        ))}
      </ScrollView>
      <AppText variant="caption" tone="secondary">
        {t(`tariffs.${value}.gives`, { extra })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: space.s },
  scroller: { marginHorizontal: -space.gutter },
  cards: { flexGrow: 1, gap: 6, paddingHorizontal: space.gutter, paddingTop: space.s },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingTop: space.m,
    paddingBottom: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
  extra: {
    position: 'absolute',
    top: -space.s,

    paddingHorizontal: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
});
