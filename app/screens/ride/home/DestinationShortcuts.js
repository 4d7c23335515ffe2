import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Chip, { ChipRow } from '../../../components/Chip';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { t } from '../../../constants/i18n';
import { colors, radii, space } from '../../../constants/theme';
import { useRecentChoices } from '../../../services/places.service';
import { useTemplates } from '../../../services/templates.service';
import { changeDraft, prefillDraft } from '../../../stores/draft.store';
import { askForPlace } from '../../../stores/placeRequest.store';

const RECENT_CHIPS = 5;

/** "Where to?", and one-tap chips for templates and recent destinations. */
export default function DestinationShortcuts({ pickupLabel }) {
  const navigation = useNavigation();
  const templates = useTemplates().data ?? [];
  const recents = (useRecentChoices().data?.destinations ?? [])
    .filter(({ label }) => label !== pickupLabel)
    .slice(0, RECENT_CHIPS);

  function goTo(destination) {
    changeDraft({ destination, stops: [] });
    navigation.navigate('OrderSetup');
  }

  function applyTemplate(template) {
    prefillDraft(template);
    navigation.navigate('OrderSetup');
  }

  return (
    <>
      <Touch
        onPress={() => askForPlace(navigation, { role: 'destination', onPicked: goTo })}
        style={styles.field}
      >
        <Icon name="search" />
        <AppText variant="section" style={styles.prompt}>
          {t('place.whereTo')}
        </AppText>
        <Icon name="arrow-forward" tone="hint" />
      </Touch>
      {templates.length + recents.length > 0 && (
        <ChipRow>
          {templates.map((template) => (
            <Chip
              key={template.id}
              icon="star"
              title={template.name}
              onPress={() => applyTemplate(template)}
            />
          ))}
          {recents.map((place, index) => (
            <Chip key={index} icon="time-outline" title={place.label} onPress={() => goTo(place)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
  prompt: { flex: 1 },
});
