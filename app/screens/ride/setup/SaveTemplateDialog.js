import { useState } from 'react';

import { checkWishes } from '../../../../rules/wishes.js';
import Dialog from '../../../components/Dialog';
import ErrorNotice from '../../../components/ErrorNotice';
import TemplateNameField, { isTemplateName } from '../../../components/TemplateNameField';
import ToggleRow from '../../../components/ToggleRow';
import { formatAddress } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useSaveTemplate } from '../../../services/templates.service';
import { showToast } from '../../../stores/toast.store';

export default function SaveTemplateDialog({ trip, onClose }) {
  const [name, setName] = useState('');
  const [keepsPickup, setKeepsPickup] = useState(false);
  const [isChecked, setChecked] = useState(false);
  const saving = useSaveTemplate();
  const wishProblem = checkWishes(trip.wishes, trip.paymentMethod);

  function finish() {
    showToast(t('templates.saved'));
    onClose();
  }

  function save() {
    setChecked(true);
    if (!isTemplateName(name) || wishProblem || saving.isPending) return;
    const template = { ...trip, id: null, name, pickup: keepsPickup ? trip.pickup : null };
    saving.mutate(template, { onSuccess: finish });
  }

  return (
    <Dialog
      title={t('templates.saveAs')}
      action={{ title: t('common.save'), busy: saving.isPending, onPress: save }}
      onClose={onClose}
    >
      <TemplateNameField
        autoFocus
        value={name}
        isChecked={isChecked}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      {trip.pickup && (
        <ToggleRow
          title={t('templates.keepPickup')}
          detail={keepsPickup ? formatAddress(trip.pickup) : t('templates.startsAnywhere')}
          value={keepsPickup}
          onChange={setKeepsPickup}
        />
      )}
      <ErrorNotice error={wishProblem ?? saving.error} />
    </Dialog>
  );
}
