import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import { loadMore, NextPage } from '../../../components/PagedList';
import { t } from '../../../constants/i18n';
import { space } from '../../../constants/theme';
import ChatBubble from './ChatBubble';

const FOLLOWS_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

// The rider's own message keeps its row when the ack gives it an id.
const keyOf = ({ clientId, id }) => clientId ?? id;
const senderOf = ({ sender }) => sender;
const renderMessage = ({ item }) => <ChatBubble message={item} />;

/** `chat` is the query that brings older pages. */
export default function ChatMessages({ chat, messages }) {
  const list = useRef(null);
  const newest = messages.at(-1);
  const ownNewestKey = newest?.sender === 'rider' && keyOf(newest);

  // What the rider sends comes into view, however far back they had scrolled.
  useEffect(() => {
    if (ownNewestKey) list.current.scrollToEnd({ animated: false });
  }, [ownNewestKey]);

  if (!newest) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('chat.emptyTitle')}
        text={t('chat.emptyText')}
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={messages}
      keyExtractor={keyOf}
      getItemType={senderOf}
      renderItem={renderMessage}
      maintainVisibleContentPosition={FOLLOWS_NEWEST}
      onStartReached={() => loadMore(chat)}
      ListHeaderComponent={<NextPage query={chat} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter } });
