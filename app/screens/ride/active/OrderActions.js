import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasCar } from '../../../../rules/status.js';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Spinner from '../../../components/Spinner';
import Touch from '../../../components/Touch';
import { t } from '../../../constants/i18n';
import { colors, space } from '../../../constants/theme';
import { useUnreadCount } from '../../../services/chat.service';
import CancelDialog from '../parts/CancelDialog';
import useDispatcher from '../parts/useDispatcher';
import useSendLocation from '../parts/useSendLocation';

function Action({ icon, title, label = title, tone = 'accent', badge, busy, ...props }) {
  return (
    <Touch label={label} aria-busy={busy} disabled={busy} style={styles.action} {...props}>
      <View style={styles.disc}>
        {busy ? <Spinner /> : <Icon name={icon} tone={tone} />}
        {badge > 0 && (
          <View style={styles.badge}>
            <AppText variant="caption" tone="onAccent" maxScale={1}>
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" centred maxScale={1.3}>
        {title}
      </AppText>
    </Touch>
  );
}

function DriverActions({ orderId }) {
  const navigation = useNavigation();
  const unread = useUnreadCount(orderId);
  const location = useSendLocation(orderId);
  return (
    <>
      <Action
        icon="chatbubble-ellipses"
        title={t('active.chat')}
        label={unread > 0 ? t('active.chatUnread', { unread }) : undefined}
        badge={unread}
        onPress={() => navigation.navigate('Chat', { orderId })}
      />
      <Action
        icon="navigate"
        title={t('active.sendLocation')}
        busy={location.isLocating}
        onPress={location.send}
      />
    </>
  );
}

export default function OrderActions({ order }) {
  const navigation = useNavigation();
  const dispatcher = useDispatcher();
  const [isCancelling, setCancelling] = useState(false);
  return (
    <View style={styles.actions}>
      {hasCar(order) && <DriverActions orderId={order.id} />}
      {order.status === 'no_cars' && dispatcher && <Action icon="call" {...dispatcher} />}
      <Action
        icon="create"
        title={t('active.edit')}
        onPress={() => navigation.navigate('EditOrder', { orderId: order.id })}
      />
      <Action
        icon="close"
        tone="danger"
        title={t('active.cancel')}
        onPress={() => setCancelling(true)}
      />
      {isCancelling && <CancelDialog order={order} onClose={() => setCancelling(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -space.m },
  action: { flexGrow: 1, flexShrink: 1, minWidth: 72, alignItems: 'center', gap: space.xs },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -6,
    minWidth: 20,
    alignItems: 'center',
    padding: 2,
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
});
