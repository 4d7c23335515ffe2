import { useState } from 'react';

import { EQUIPMENT } from '../../../../rules/wishes.js';
import Button from '../../../components/Button';
import { t } from '../../../constants/i18n';
import CancelDialog from '../parts/CancelDialog';

/** For a seat or a reader that this car lacks, offers another car that has it. */
export default function MissingEquipment({ order, locks, shown }) {
  const [wanted, setWanted] = useState(null);
  if (order.status === 'in_trip') return null;

  return (
    <>
      {EQUIPMENT.filter((wish) => locks[wish]?.code === 'car_lacks_wish').map((wish) => (
        <Button
          key={wish}
          kind="outline"
          icon="swap-horizontal"
          title={t(`edit.reorderWith.${wish}`)}
          onPress={() => setWanted(wish)}
        />
      ))}
      {wanted && (
        <CancelDialog
          order={order}
          reorderWith={{ ...shown, wishes: { ...shown.wishes, [wanted]: true } }}
          onClose={() => setWanted(null)}
        />
      )}
    </>
  );
}
