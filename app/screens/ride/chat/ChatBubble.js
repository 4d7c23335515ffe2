import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { formatTime } from '../../../constants/dates';
import { describeError } from '../../../constants/errorText';
import { t } from '../../../constants/i18n';
import { messageText } from '../../../constants/messageText';
import { colors, radii, space } from '../../../constants/theme';
import { removeFromOutbox } from '../../../stores/outbox.store';

function Pin({ message: { lat, lon }, tone }) {
  const navigation = useNavigation();
  return (
    <Touch onPress={() => navigation.navigate('ChatPin', { lat, lon })} style={styles.pin}>
      <Icon name="location" size={28} tone={tone} />
      <View style={styles.shrinks}>
        <AppText variant="strong" tone={tone}>
          {t('chat.pin')}
        </AppText>
        <AppText variant="caption" tone={tone}>
          {t('chat.openPin')}
        </AppText>
      </View>
    </Touch>
  );
}

function deliveryOf({ delivered, rejectedWith }) {
  // A closed chat says so itself.
  if (rejectedWith === 'order_closed') return t('chat.failed');
  if (rejectedWith) return `${t('chat.failed')}. ${describeError({ code: rejectedWith })}`;
  return t(delivered ? 'chat.delivered' : 'chat.sending');
}

function ChatBubble({ message }) {
  if (message.sender === 'system') {
    return (
      <AppText tone="secondary" centred style={styles.system}>
        {formatTime(message.sentAt)} · {messageText(message)}
      </AppText>
    );
  }

  const isOwn = message.sender === 'rider';
  const tone = isOwn ? 'onAccent' : 'text';
  return (
    <View testID="chat-message" style={[styles.row, isOwn && styles.ownRow]}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.drivers]}>
        {message.lat == null ? (
          <AppText selectable variant="item" tone={tone}>
            {message.text}
          </AppText>
        ) : (
          <Pin message={message} tone={tone} />
        )}
      </View>
      <AppText variant="caption" tone={message.rejectedWith ? 'danger' : 'hint'}>
        {formatTime(message.sentAt)}
        {isOwn && ` · ${deliveryOf(message)}`}
      </AppText>
      {message.rejectedWith && (
        <Touch onPress={() => removeFromOutbox(message.clientId)}>
          <AppText variant="strong" tone="accent">
            {t('chat.remove')}
          </AppText>
        </Touch>
      )}
    </View>
  );
}

export default memo(ChatBubble);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 2, paddingVertical: space.xs },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radii.panel,
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colors.accent },
  drivers: { borderBottomLeftRadius: space.xs, backgroundColor: colors.panel },
  pin: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  shrinks: { flexShrink: 1 },
  system: { paddingVertical: space.m },
});
