// Simulated drivers. There is always one more, so a demo never runs out of cars.
const NAMES = {
  female: ['Анна', 'Елена', 'Ирина', 'Мария', 'Наталья', 'Ольга', 'Светлана', 'Татьяна'],
  male: ['Алексей', 'Андрей', 'Виктор', 'Дмитрий', 'Игорь', 'Михаил', 'Павел', 'Сергей'],
};
const MODELS = {
  economy: ['Lada Granta', 'Lada Vesta', 'Renault Logan', 'Kia Rio', 'Hyundai Solaris'],
  comfort: ['Skoda Octavia', 'Toyota Camry', 'Kia K5', 'Geely Atlas', 'Haval Jolion'],
};
const COLOURS = ['белый', 'серебристый', 'серый', 'чёрный', 'синий', 'жёлтый'];
// Plates use only the letters that look the same in Latin.
const PLATE_LETTERS = [...'АВЕКМНОРСТУХ'];
const PLATE_REGION = 69;

function newPlate(random) {
  const letter = () => random.pick(PLATE_LETTERS);
  const digits = String(random.int(1, 999)).padStart(3, '0');
  return `${letter()}${digits}${letter()}${letter()}${PLATE_REGION}`;
}

/** A driver who may take this order. Comfort cars carry everything; the others vary. */
export function findDriver({ tariff, wishes }, random) {
  const sex = tariff === 'lady' || random.chance(0.2) ? 'female' : 'male';
  const carClass = tariff === 'comfort' ? 'comfort' : 'economy';
  const carries = (wish) => Boolean(wishes[wish]) || carClass === 'comfort' || random.chance(0.5);
  return {
    sex,
    carClass,
    equipment: { childSeat: carries('childSeat'), cardReader: carries('cardReader') },
    details: {
      name: random.pick(NAMES[sex]),
      carModel: random.pick(MODELS[carClass]),
      color: random.pick(COLOURS),
      plate: newPlate(random),
    },
  };
}
