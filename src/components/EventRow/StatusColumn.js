import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/device/slice';
import { formatDate, getEventDateKey } from '../../utils/dates';
import { ThemedText } from '../ui';

const MAX_LARGE_TEXT_LENGTH = 6;

/** The day and month, with the year below unless it is the current one. */
function EventDate({ event }) {
  const { t } = useTranslation();
  const dateKey = getEventDateKey(event);
  const year = dateKey.slice(0, 4);
  const isCurrentYear = useSelector(state =>
    selectToday(state).startsWith(year),
  );
  return (
    <ThemedText variant="tabLabel" color="textSubdued" align="center">
      {formatDate(dateKey, 'dayMonth', t)}
      {!isCurrentYear && `\n${year}`}
    </ThemedText>
  );
}

/** `status` is the result of `getStatusLabel`. */
export function StatusColumn({ event, status, showsDate }) {
  return (
    <View style={styles.column}>
      {showsDate && <EventDate event={event} />}
      <ThemedText
        variant={
          status.text.length > MAX_LARGE_TEXT_LENGTH
            ? 'tabLabel'
            : 'labelStrong'
        }
        color={status.color}
        align="center"
      >
        {status.text}
      </ThemedText>
      {Boolean(status.detail) && (
        <ThemedText variant="tabLabel" color={status.color} align="center">
          {status.detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 58, alignItems: 'center' },
});
