import { useTranslation } from 'react-i18next';
import { ChoicePill } from './ChoicePill';

export function SeasonPicker({ seasons, season, onSelect }) {
  const { t } = useTranslation('leagues');
  const choices = seasons.map(({ id, label, isCurrent }) => ({
    key: id,
    title: label,
    subtitle: isCurrent ? t('currentSeason') : undefined,
  }));
  return (
    <ChoicePill
      label={t('chooseSeason', { label: season.label })}
      sheetTitle={t('season')}
      choices={choices}
      selectedKey={season.id}
      onSelect={onSelect}
    />
  );
}
