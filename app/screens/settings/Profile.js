import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPhone } from '../../../rules/phone.js';
import AppText from '../../components/AppText';
import CarrierLine from '../../components/CarrierLine';
import Loaded from '../../components/Loaded';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useFreshOnFocus from '../../components/useFreshOnFocus';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';
import { dial } from '../../platform/system';
import { useRider } from '../../services/rider.service';
import { useTown } from '../../services/town.service';
import DeleteAccountDialog from './DeleteAccountDialog';
import NameDialog from './NameDialog';
import SignOutDialog from './SignOutDialog';

export default function Profile({ navigation }) {
  const rider = useRider();
  const town = useTown().data;
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  useFreshOnFocus(rider);

  return (
    <Screen isTab title={t('tabs.Profile')}>
      <Panel navy flush>
        <Loaded query={rider}>
          {({ name, phone }) => (
            <>
              <Row
                icon="person-outline"
                title={name || t('profile.noName')}
                detail={t('profile.name')}
                onPress={() => setDialog('name')}
              />
              <Row
                icon="phone-portrait-outline"
                title={formatPhone(phone)}
                detail={t('profile.phone')}
              />
            </>
          )}
        </Loaded>
      </Panel>
      <Panel flush>
        <Row
          icon="star-outline"
          title={t('templates.title')}
          onPress={() => navigation.navigate('Templates')}
        />
        {town?.cards && (
          <Row
            icon="card-outline"
            title={t('cards.title')}
            onPress={() => navigation.navigate('Cards')}
          />
        )}
        {town?.dispatcherPhone ? (
          <Row
            icon="call-outline"
            title={t('common.callDispatcher')}
            detail={formatPhone(town.dispatcherPhone)}
            onPress={() => dial(town.dispatcherPhone)}
          />
        ) : null}
      </Panel>
      <Panel flush>
        <Row
          icon="log-out-outline"
          title={t('profile.signOut')}
          trailing={null}
          onPress={() => setDialog('signOut')}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('profile.delete')}
          trailing={null}
          onPress={() => setDialog('delete')}
        />
      </Panel>
      <View style={styles.credits}>
        <CarrierLine town={town} />
        <AppText variant="caption" tone="hint" centred>
          {t('profile.mapData')}
        </AppText>
      </View>
      {dialog === 'name' && <NameDialog current={rider.data?.name} onClose={close} />}
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ credits: { gap: space.xs } });
