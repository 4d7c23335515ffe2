import { t } from './i18n';

/** A system message is worded here, in the rider's language. Any other is shown as written. */
export const messageText = ({ code, text }) =>
  (code && t(`chat.system.${code}`, { defaultValue: '' })) || text;
