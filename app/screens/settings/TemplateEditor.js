import { useEffect, useState } from 'react';

import { checkWishes, NO_WISHES } from '../../../rules/wishes.js';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { isTemplateName } from '../../components/TemplateNameField';
import { describeError } from '../../constants/errorText';
import { t } from '../../constants/i18n';
import { useDeleteTemplate, useSaveTemplate } from '../../services/templates.service';
import { showToast } from '../../stores/toast.store';
import TemplateFields from './TemplateFields';

const BLANK = {
  name: '',
  pickup: null,
  stops: [],
  destination: null,
  tariff: 'economy',
  wishes: NO_WISHES,
  paymentMethod: 'cash',
};

function firstProblem({ name, destination, wishes, paymentMethod }) {
  if (!isTemplateName(name)) return t('templates.nameWrong');
  if (!destination) return t('templates.destinationMissing');
  const refusal = checkWishes(wishes, paymentMethod);
  return refusal && describeError(refusal);
}

/** Edits `params.template`, or makes a new one. */
export default function TemplateEditor({ navigation, route: { params } }) {
  const [original] = useState({ ...BLANK, ...params?.template });
  const [template, setTemplate] = useState(original);
  const [isChecked, setChecked] = useState(false);
  const [isDeleting, setDeleting] = useState(false);
  const saving = useSaveTemplate();
  const deletion = useDeleteTemplate();
  const problem = firstProblem(template);

  // Leaving waits for the render that lifts the guard.
  const outcome = (deletion.isSuccess && 'deleted') || (saving.isSuccess && 'saved');
  useEffect(() => {
    if (!outcome) return;
    showToast(t(`templates.${outcome}`));
    navigation.goBack();
  }, [outcome, navigation]);

  function save() {
    setChecked(true);
    if (!problem) saving.mutate(template);
  }

  return (
    <Screen
      title={t(template.id ? 'templates.edit' : 'templates.create')}
      footer={
        <>
          {isChecked && problem ? (
            <Notice tone="danger" text={problem} />
          ) : (
            <ErrorNotice error={saving.error} />
          )}
          <Button title={t('common.save')} busy={saving.isPending} onPress={save} />
        </>
      }
    >
      <TemplateFields
        template={template}
        isChecked={isChecked}
        onChange={(change) => setTemplate((held) => ({ ...held, ...change }))}
      />
      {template.id && (
        <Button kind="danger" title={t('templates.delete')} onPress={() => setDeleting(true)} />
      )}
      {isDeleting && !outcome && (
        <ConfirmDialog
          title={t('templates.deleteTitle', { name: original.name })}
          mutation={deletion}
          onConfirm={() => deletion.mutate(template.id)}
          onClose={() => setDeleting(false)}
        />
      )}
      <LeaveGuard when={!outcome && JSON.stringify(template) !== JSON.stringify(original)} />
    </Screen>
  );
}
