import { t } from './i18n';

export const tariffName = (code) => t(`tariffs.${code}.name`);
