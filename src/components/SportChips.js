import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSportName } from '../sports';
import { selectOrderedSports } from '../store/records/selectors';
import { FilterChip } from './ui';

/** One chip per sport, in the user's order, for use inside a `ChipBar`. */
export function SportChips({ selectedSportId, onSelect }) {
  const { t } = useTranslation();
  return useSelector(selectOrderedSports).map(sport => (
    <FilterChip
      key={sport.id}
      icon={sport.icon}
      title={getSportName(sport.id, t)}
      isSelected={sport.id === selectedSportId}
      onPress={() => onSelect(sport.id)}
    />
  ));
}
