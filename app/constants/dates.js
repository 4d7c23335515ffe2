import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';

import { language } from './i18n';

const locale = { en: enGB, ru }[language];

export const formatTime = (date) => format(date, 'HH:mm');

export const formatDateTime = (date) => format(date, 'd MMM yyyy, HH:mm', { locale });
