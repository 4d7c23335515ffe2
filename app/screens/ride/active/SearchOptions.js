import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkOffer } from '../../../../rules/offer.js';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { formatChange, formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { space } from '../../../constants/theme';
import { useOrderEdit } from '../../../services/editing.service';
import { showToast } from '../../../stores/toast.store';
import EditOutcome from '../parts/EditOutcome';
import OtherTariffDialog from './OtherTariffDialog';

const RAISES = [20, 50];

const sayUpdated = () => showToast(t('edit.updated'));

const holds = (order, { offeredPrice = order.fare, tariff = order.tariff }) =>
  order.fare === offeredPrice && order.tariff === tariff;

/** One-tap ways to find a car sooner, or to find one at all after a search has failed. */
export default function SearchOptions({ order }) {
  const edit = useOrderEdit(order, sayUpdated);
  const [isChoosingTariff, setChoosingTariff] = useState(false);
  const hasFailed = order.status === 'no_cars';
  const raises = RAISES.filter(
    (raise) => !checkOffer(order.tariff, order.estimate, order.fare + raise),
  );

  const { reset } = edit;
  const wentThrough = edit.isOvertaken && holds(order, edit.sent);
  useEffect(() => {
    if (!wentThrough) return;
    sayUpdated();
    reset();
  }, [wentThrough, reset]);

  function chooseTariff(change) {
    setChoosingTariff(false);
    edit.send(change);
  }

  const option = (title, change) => (
    <Button
      key={title}
      kind="tinted"
      title={title}
      busy={edit.isSending && edit.sent.offeredPrice === change.offeredPrice}
      disabled={edit.isSending}
      onPress={() => edit.send(change)}
      style={styles.option}
    />
  );

  return (
    <>
      <AppText tone="secondary">
        {t(hasFailed ? 'active.noCarsAdvice' : 'active.raiseAdvice')}
      </AppText>
      <EditOutcome edit={edit} />
      <View style={styles.options}>
        {raises.map((raise) =>
          option(`${formatChange(raise)} → ${formatMoney(order.fare + raise)}`, {
            offeredPrice: order.fare + raise,
          }),
        )}
        {hasFailed && (
          <>
            <Button
              kind="outline"
              title={t('active.changeTariff')}
              onPress={() => setChoosingTariff(true)}
              style={styles.option}
            />
            {option(t('active.tryAgain'), {})}
          </>
        )}
      </View>
      {isChoosingTariff && hasFailed && (
        <OtherTariffDialog
          order={order}
          onChoose={chooseTariff}
          onClose={() => setChoosingTariff(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: space.xs },
});
