import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import StoredDataNotice from '../../components/StoredDataNotice';
import { t } from '../../constants/i18n';
import { tariffName } from '../../constants/tariffs';
import { space } from '../../constants/theme';
import { useTemplates } from '../../services/templates.service';
import { useIsOnline } from '../../stores/connection.store';
import { prefillDraft } from '../../stores/draft.store';

function describe({ pickup, stops = [], destination, tariff, paymentMethod }) {
  const places = [pickup, ...stops, destination].filter(Boolean).map(({ label }) => label);
  return `${places.join(' → ')}\n${tariffName(tariff)} · ${t(`payment.${paymentMethod}`)}`;
}

export default function Templates({ navigation }) {
  const query = useTemplates();
  const isOnline = useIsOnline();
  const edit = (template) => navigation.navigate('TemplateEditor', { template });

  function order(template) {
    prefillDraft(template);
    navigation.navigate('OrderSetup');
  }

  const renderTemplate = (template) => (
    <View key={template.id} style={styles.template}>
      <Row
        icon="star-outline"
        title={template.name}
        detail={describe(template)}
        trailing={null}
        onPress={() => order(template)}
        style={styles.summary}
      />
      <IconButton
        icon="create-outline"
        tone="accent"
        label={t('templates.editNamed', { name: template.name })}
        onPress={() => edit(template)}
      />
    </View>
  );

  return (
    <Screen
      title={t('templates.title')}
      scrolls={false}
      footer={<Button icon="add" title={t('templates.create')} onPress={() => edit(null)} />}
    >
      <StoredDataNotice query={query} isOnline={isOnline} />
      <Loaded query={query}>
        {(templates) =>
          templates.length > 0 ? (
            <ScrollView contentContainerStyle={styles.content}>
              <Panel flush style={styles.templates}>
                {templates.map(renderTemplate)}
              </Panel>
            </ScrollView>
          ) : (
            <EmptyState
              icon="star-outline"
              title={t('templates.emptyTitle')}
              text={t('templates.emptyText')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingTop: space.s },
  templates: { paddingRight: space.xs },
  template: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
