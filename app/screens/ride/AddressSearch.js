import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QUERY_MAX } from '../../../rules/limits.js';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import Field, { isTooLong } from '../../components/Field';
import { BackButton } from '../../components/Header';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import ScreenFrame from '../../components/ScreenFrame';
import Spinner from '../../components/Spinner';
import { describeError } from '../../constants/errorText';
import { formatAddress } from '../../constants/format';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';
import { canShowMap } from '../../platform/map/availability';
import { usePlaceSearch, useRecentChoices } from '../../services/places.service';
import { useTemplates } from '../../services/templates.service';
import { useDraftStore } from '../../stores/draft.store';
import { useLocationStore } from '../../stores/location.store';
import { usePlaceRequestStore } from '../../stores/placeRequest.store';
import { finishPicking, refusalFor } from './places/finishPicking';
import { FoundPlace, PlaceList, PlaceRow } from './places/PlaceList';

function SavedPlaces({ onPick }) {
  const templates = useTemplates().data ?? [];
  const recents = useRecentChoices().data?.destinations ?? [];
  if (templates.length + recents.length === 0) {
    return <EmptyState icon="search" title={t('place.hintTitle')} text={t('place.hint')} />;
  }
  return [
    ...templates.map(({ id, name, destination }) => (
      <PlaceRow
        key={id}
        icon="star"
        title={name}
        detail={formatAddress(destination)}
        onPress={() => onPick(destination)}
      />
    )),
    ...recents.map((place, index) => (
      <PlaceRow
        key={index}
        icon="time-outline"
        title={formatAddress(place)}
        onPress={() => onPick(place)}
      />
    )),
  ];
}

const whereRiderIs = () => useDraftStore.getState().pickup ?? useLocationStore.getState().fix;

export default function AddressSearch({ navigation }) {
  const { top } = useSafeAreaInsets();
  const role = usePlaceRequestStore((request) => request.role);
  const input = useRef(null);
  const [near] = useState(whereRiderIs);
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState(null);
  const search = usePlaceSearch(isTooLong(text, QUERY_MAX) ? '' : text, near);
  const isTyping = text.trim() !== '';

  useEffect(() => navigation.addListener('focus', () => input.current?.focus()), [navigation]);

  function type(typed) {
    setText(typed);
    setRefusal(null);
  }

  function pick(place) {
    if (refusalFor(role, place)) return setRefusal(refusalFor(role, place));
    if (place.kind !== 'street') return finishPicking(navigation, place, 1);

    // A street is long, so the rider goes on to type a number, or to point at the spot.
    const withNumberToCome = `${place.label}, `;
    if (!place.typedNumber && text !== withNumberToCome) {
      type(withNumberToCome);
      return input.current.focus();
    }
    return navigation.navigate('PinPicker', { street: place });
  }

  const results = search.data ?? [];
  const isCurrent = search.isSuccess && !search.isPlaceholderData;

  return (
    <ScreenFrame>
      <View style={[styles.bar, { paddingTop: top + space.s }]}>
        <BackButton />
        <Field
          ref={input}
          autoFocus
          hideLabel
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          label={t(`place.field.${role}`)}
          placeholder={t(`place.prompt.${role}`)}
          maxCharacters={QUERY_MAX}
          value={text}
          onChangeText={type}
          onSubmitEditing={() => isCurrent && results[0] && pick(results[0])}
          trailing={
            <>
              {search.isFetching && <Spinner style={styles.spinner} />}
              {text !== '' && (
                <IconButton
                  icon="close-circle"
                  tone="hint"
                  label={t('place.clear')}
                  onPress={() => type('')}
                />
              )}
            </>
          }
          style={styles.field}
        />
      </View>
      <ErrorNotice error={search.error} onRetry={search.refetch} style={styles.notice} />
      {refusal && <Notice tone="danger" text={describeError(refusal)} style={styles.notice} />}
      <PlaceList>
        {/* Keyed by place, so that a press begun on a row that is then replaced picks nothing. */}
        {results.map((place) => (
          <FoundPlace
            key={[place.label, place.lat, place.lon].join()}
            place={place}
            onPress={() => pick(place)}
          />
        ))}
        {isTyping && search.data?.length === 0 && (
          <EmptyState
            icon="help"
            title={t('place.nothingFound')}
            text={t('place.nothingFoundHint')}
          />
        )}
        {canShowMap && (
          <PlaceRow
            icon="map-outline"
            title={t('place.setOnMap')}
            onPress={() => navigation.navigate('PinPicker')}
          />
        )}
        {(!isTyping || !search.data) && <SavedPlaces onPick={pick} />}
      </PlaceList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
  field: { flex: 1 },
  spinner: { marginRight: -space.s },
  notice: { marginHorizontal: space.m, marginBottom: space.s },
});
