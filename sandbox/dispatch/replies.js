const REPLIES = {
  en: {
    assigned: 'Got it, on my way.',
    arriving: 'Got it, on my way.',
    arrived: 'I am outside, take your time.',
    in_trip: 'All right.',
    completed: 'Cash received, thank you.',
  },
  ru: {
    assigned: 'Хорошо, уже еду.',
    arriving: 'Хорошо, уже еду.',
    arrived: 'Я на месте, жду вас.',
    in_trip: 'Хорошо.',
    completed: 'Наличные получены, спасибо.',
  },
};

/** What a driver answers, in the language of the message. A pin has none. */
export function replyTo({ text }, status) {
  if (!text) return '👍';
  return REPLIES[/\p{Script=Cyrillic}/u.test(text) ? 'ru' : 'en'][status];
}

export const arrivalSms = ({ driver, pickup }) =>
  `Вас ждёт такси: ${driver.color} ${driver.carModel}, ${driver.plate}. Адрес: ${pickup.label}.`;
