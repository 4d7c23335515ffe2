import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESSAGE_MAX } from '../../../../rules/limits.js';
import Field, { isTooLong } from '../../../components/Field';
import IconButton from '../../../components/IconButton';
import LeaveGuard from '../../../components/LeaveGuard';
import Notice from '../../../components/Notice';
import Spinner from '../../../components/Spinner';
import { t } from '../../../constants/i18n';
import { sizes, space } from '../../../constants/theme';
import { queueMessage } from '../../../stores/outbox.store';
import useSendLocation from '../parts/useSendLocation';

export default function ChatComposer({ orderId, isClosed }) {
  const [text, setText] = useState('');
  const location = useSendLocation(orderId);
  if (isClosed) return <Notice text={t('chat.closed')} />;

  const hasText = text.trim() !== '';
  const canSend = hasText && !isTooLong(text, MESSAGE_MAX);

  function send() {
    if (!canSend) return;
    queueMessage(orderId, { text: text.trim() });
    setText('');
  }

  return (
    <View style={styles.composer}>
      {location.isLocating ? (
        <Spinner style={styles.locating} />
      ) : (
        <IconButton
          round
          icon="location"
          tone="accent"
          label={t('chat.sendLocation')}
          onPress={location.send}
        />
      )}
      <Field
        hideLabel
        label={t('chat.message')}
        placeholder={t('chat.message')}
        maxCharacters={MESSAGE_MAX}
        returnKeyType="send"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={send}
        trailing={
          <IconButton
            icon="send"
            tone="accent"
            label={t('chat.send')}
            disabled={!canSend}
            onPress={send}
          />
        }
        style={styles.field}
      />
      <LeaveGuard when={hasText} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  locating: { width: sizes.target },
  field: { flex: 1 },
});
