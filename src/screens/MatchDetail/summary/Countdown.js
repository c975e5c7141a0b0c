import { useIsFocused } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigurePanel } from './FigurePanel';

function useCurrentSecond() {
  const isFocused = useIsFocused();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isFocused]);
  return now;
}

export function Countdown({ match }) {
  const { t } = useTranslation('match');
  const remaining = moment.duration(
    Math.max(Date.parse(match.event.startAt) - useCurrentSecond(), 0),
  );
  const days = Math.floor(remaining.asDays());
  const figures = ['hours', 'minutes', 'seconds'].map(unit => ({
    value: String(remaining.get(unit)).padStart(2, '0'),
    label: t(`countdown.${unit}`),
  }));
  return (
    <FigurePanel
      title={t('countdown.title')}
      figures={
        days > 0
          ? [{ value: days, label: t('countdown.days') }, ...figures]
          : figures
      }
    />
  );
}
