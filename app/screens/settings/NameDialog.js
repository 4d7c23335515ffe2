import { useState } from 'react';

import { NAME_MAX } from '../../../rules/limits.js';
import Dialog from '../../components/Dialog';
import ErrorNotice from '../../components/ErrorNotice';
import Field, { isTooLong } from '../../components/Field';
import { t } from '../../constants/i18n';
import { useRenameRider } from '../../services/rider.service';

export default function NameDialog({ current, onClose }) {
  const [name, setName] = useState(current ?? '');
  const renaming = useRenameRider();

  function save() {
    if (!isTooLong(name, NAME_MAX)) renaming.mutate(name, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={t('profile.editName')}
      action={{ title: t('common.save'), busy: renaming.isPending, onPress: save }}
      closeTitle={t('confirm.cancel')}
      onClose={onClose}
    >
      <Field
        autoFocus
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        maxCharacters={NAME_MAX}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <ErrorNotice error={renaming.error} />
    </Dialog>
  );
}
