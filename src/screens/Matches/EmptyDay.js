import min from 'lodash/min';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MessageView } from '../../components/ui';
import { getSportDefinition } from '../../sports';
import { selectToday } from '../../store/device/slice';
import { formatDate } from '../../utils/dates';

/** Points to the next day that has a match, else back to today. */
export function EmptyDay({ date, sportId, nextDates, onSelectDate }) {
  const { t } = useTranslation('matches');
  const today = useSelector(selectToday);
  const nextDate = sportId ? nextDates[sportId] : min(Object.values(nextDates));
  const icon = sportId
    ? getSportDefinition(sportId).icon
    : 'calendar-blank-outline';
  if (nextDate) {
    return (
      <MessageView
        icon={icon}
        title={t('empty')}
        hint={t('nextMatch', { date: formatDate(nextDate, 'long', t) })}
        action={{
          title: t('showMatches'),
          onPress: () => onSelectDate(nextDate),
        }}
      />
    );
  }
  const action =
    date === today
      ? undefined
      : { title: t('backToToday'), onPress: () => onSelectDate(today) };
  return (
    <MessageView
      icon={icon}
      title={t('empty')}
      hint={t('emptyHint')}
      action={action}
    />
  );
}
