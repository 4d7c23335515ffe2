import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { canChat } from '../../../rules/status.js';
import Loaded from '../../components/Loaded';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';
import { useMessages } from '../../services/chat.service';
import { withUnsent } from '../../services/chatLog';
import { useOrder } from '../../services/orders.service';
import { markSeen } from '../../stores/chatSeen.store';
import { useIsOnline } from '../../stores/connection.store';
import { useOutboxStore } from '../../stores/outbox.store';
import ChatComposer from './chat/ChatComposer';
import ChatMessages from './chat/ChatMessages';

export default function Chat({ route: { params } }) {
  const { orderId } = params;
  const order = useOrder(orderId).data;
  const chat = useMessages(orderId);
  const outbox = useOutboxStore(({ unsent }) => unsent);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const messages = useMemo(
    () =>
      withUnsent(
        chat.data ?? [],
        outbox.filter((message) => message.orderId === orderId),
      ),
    [chat.data, outbox, orderId],
  );

  const newestId = chat.data?.at(-1)?.id;
  useEffect(() => {
    if (isFocused && newestId) markSeen(orderId, newestId);
  }, [isFocused, newestId, orderId]);

  const list = <ChatMessages chat={chat} messages={messages} />;
  return (
    <Screen
      title={[t('chat.title'), order?.driver?.name].filter(Boolean).join(' · ')}
      scrolls={false}
      footer={
        <ChatComposer
          key={orderId}
          orderId={orderId}
          isClosed={Boolean(order) && !canChat(order)}
        />
      }
    >
      {!isOnline && <OfflineBanner detail={t('chat.offline')} style={styles.banner} />}
      {messages.length > 0 ? list : <Loaded query={chat}>{() => list}</Loaded>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: space.s },
});
