import * as Notifications from 'expo-notifications';

import { t } from '../constants/i18n';

const CHANNEL_ID = 'orders';

const SHOWN_WHILE_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** The phone's own notifications. They are local only: no push token is ever asked for. */
export const notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async askPermission() {
    Notifications.setNotificationHandler({ handleNotification: async () => SHOWN_WHILE_OPEN });
    // Android shows its prompt only to an app that has a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('alerts.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** A newer alert with the same `id` replaces the older one. */
  show: ({ id, title, body, ...data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    }),

  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.content.data),
    );
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
