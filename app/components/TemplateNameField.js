import { TEMPLATE_NAME_MAX } from '../../rules/limits.js';
import { t } from '../constants/i18n';
import Field, { isTooLong } from './Field';

export const isTemplateName = (name) => name.trim() !== '' && !isTooLong(name, TEMPLATE_NAME_MAX);

/** An empty name is flagged only once the rider has tried to save (`isChecked`). */
export default function TemplateNameField({ value, isChecked, ...props }) {
  return (
    <Field
      label={t('templates.name')}
      placeholder={t('templates.nameExample')}
      maxCharacters={TEMPLATE_NAME_MAX}
      returnKeyType="done"
      value={value}
      error={isChecked && value.trim() === '' && t('templates.nameMissing')}
      {...props}
    />
  );
}
