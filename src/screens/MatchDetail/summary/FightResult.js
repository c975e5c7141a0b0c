import { useTranslation } from 'react-i18next';
import { getFightMethod } from '../../../sports/results';
import { FigurePanel } from './FigurePanel';

export function FightResult({ match }) {
  const { t } = useTranslation('match');
  const { fight } = match.event;
  const figures = [
    { value: getFightMethod(fight, t), label: t('fight.method') },
    { value: fight.round, label: t('fight.round') },
    { value: fight.time, label: t('fight.time') },
  ];
  return (
    <FigurePanel
      title={t('fight.title')}
      variant="heading"
      figures={figures.filter(figure => figure.value)}
    />
  );
}
