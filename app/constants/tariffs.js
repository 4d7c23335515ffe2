import { t } from './i18n';

export const tariffName = (code) => t(`tariffs.${code}.name`);

export const findTariff = (town, code) => town?.tariffs.find((tariff) => tariff.code === code);
