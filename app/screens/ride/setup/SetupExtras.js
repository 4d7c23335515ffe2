import { useState } from 'react';

import { MAX_CARS } from '../../../../rules/limits.js';
import { draftLocks, mergeWishes } from '../../../../rules/wishes.js';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Segments from '../../../components/Segments';
import WishesForm from '../../../components/WishesForm';
import { t } from '../../../constants/i18n';
import { changeDraft } from '../../../stores/draft.store';
import SaveTemplateDialog from './SaveTemplateDialog';

const CAR_COUNTS = Array.from({ length: MAX_CARS }, (_, index) => ({
  value: index + 1,
  title: String(index + 1),
}));

/** The lower part of Order setup. `checkDraft` shows what is wrong with the wishes, if anything. */
export default function SetupExtras({ draft, paymentMethod, checkDraft, ...formProps }) {
  const [isSaving, setSaving] = useState(false);
  const { wishes } = draft;

  return (
    <>
      <WishesForm
        wishes={wishes}
        locks={draftLocks(wishes, paymentMethod)}
        onChange={(changed) => changeDraft({ wishes: { ...wishes, ...changed } })}
        {...formProps}
      />
      <AppText variant="caption" tone="hint">
        {t('setup.carsHint')}
      </AppText>
      <Segments
        role="radio"
        label={t('setup.cars')}
        options={CAR_COUNTS}
        value={draft.cars}
        onChange={(cars) => changeDraft({ cars })}
      />
      <Button
        kind="quiet"
        icon="star-outline"
        title={t('setup.saveTemplate')}
        onPress={() => setSaving(checkDraft())}
      />
      {isSaving && (
        <SaveTemplateDialog
          trip={{ ...draft, wishes: mergeWishes(wishes), paymentMethod }}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
}
