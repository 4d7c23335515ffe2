import { HOME } from './cannedData';

const watchers = new Set();

/** The phone's location service, secure store and map, as a test sets them. */
export const phone = {
  reset() {
    watchers.clear();
    Object.assign(phone, {
      permission: { granted: true },
      fix: { ...HOME, accuracyM: 10 },
      secrets: new Map(),
      isSecureStoreBroken: false,
      hasMap: true,
    });
  },
  moveTo(point, accuracyM = 10) {
    phone.fix = { ...point, accuracyM };
    watchers.forEach(report);
  },
};

function report(watcher) {
  const { lat, lon, accuracyM } = phone.fix;
  watcher({ coords: { latitude: lat, longitude: lon, accuracy: accuracyM } });
}

export const expoLocation = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => phone.permission,
  requestForegroundPermissionsAsync: async () => phone.permission,
  async watchPositionAsync(options, watcher) {
    watchers.add(watcher);
    setTimeout(() => phone.fix && watchers.has(watcher) && report(watcher));
    return { remove: () => watchers.delete(watcher) };
  },
};

function openSecrets() {
  if (phone.isSecureStoreBroken) throw new Error('Could not decrypt the value');
  return phone.secrets;
}

export const expoSecureStore = {
  getItemAsync: async (key) => openSecrets().get(key) ?? null,
  setItemAsync: async (key, value) => void openSecrets().set(key, value),
  deleteItemAsync: async (key) => void openSecrets().delete(key),
};
