import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { GlyphButton } from '../../../components/ui';
import { selectEvents } from '../../../store/entities/selectors';
import { spacing } from '../../../theme';
import { getRoundName } from '../../../utils/names';
import { ChoicePill } from '../ChoicePill';
import { EventsByDay } from './EventsByDay';

/** A race weekend goes by its title, not by its number. */
function selectMeetingTitles(state, eventIds) {
  const sessions = eventIds
    .map(id => selectEvents(state)[id])
    .filter(event => event.sessionType);
  return Object.fromEntries(sessions.map(event => [event.round, event.title]));
}

function RoundPicker({ fixtures, round, onSelect }) {
  const { rounds, currentRound, eventIds } = fixtures;
  const meetingTitles = useSelector(
    state => selectMeetingTitles(state, eventIds),
    shallowEqual,
  );
  const { t } = useTranslation('leagues');
  const index = rounds.indexOf(round);
  const choices = rounds.map(key => ({
    key,
    title:
      (key && meetingTitles[key]) ??
      getRoundName({ round: key }, t) ??
      t('fixtures.otherEvents'),
    subtitle: key === currentRound ? t('fixtures.currentRound') : undefined,
  }));
  const getStepProps = targetIndex => ({
    disabled: !(targetIndex in rounds),
    color: targetIndex in rounds ? 'text' : 'borderStrong',
    onPress: () => onSelect(rounds[targetIndex]),
  });
  return (
    <View style={styles.picker}>
      <GlyphButton
        icon="chevron-left"
        label={t('fixtures.previousRound')}
        {...getStepProps(index - 1)}
      />
      <ChoicePill
        label={t('fixtures.chooseRound', { name: choices[index].title })}
        sheetTitle={t('fixtures.round')}
        choices={choices}
        selectedKey={round}
        onSelect={onSelect}
      />
      <GlyphButton
        icon="chevron-right"
        label={t('fixtures.nextRound')}
        {...getStepProps(index + 1)}
      />
    </View>
  );
}

/** One round at a time, opening on the current one. */
export function Fixtures({ query }) {
  // Undefined until the user chooses; null is the round of the events that have none.
  const [chosenRound, setChosenRound] = useState();
  const { rounds = [], currentRound } = query.data ?? {};
  const round = rounds.includes(chosenRound) ? chosenRound : currentRound;
  return (
    <>
      {rounds.some(Boolean) && (
        <RoundPicker
          fixtures={query.data}
          round={round}
          onSelect={setChosenRound}
        />
      )}
      <EventsByDay
        key={round}
        query={query}
        isListed={event => event.round === round}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
