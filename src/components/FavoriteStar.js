import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectFavorite } from '../store/records/selectors';
import { toggleFavorite } from '../store/records/toggleFavorite';
import { triggerSelectionHaptic } from '../utils/haptics';
import { GlyphButton } from './ui';

/** `targetType` is `team` or `competition`; `name` is the target's displayed name. */
export function FavoriteStar({ targetType, targetId, name }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFavorite = useSelector(
    state => selectFavorite(state, { targetType, targetId }) !== null,
  );
  const handlePress = () => {
    triggerSelectionHaptic();
    dispatch(toggleFavorite({ targetType, targetId }, name));
  };
  return (
    <GlyphButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'textSubdued'}
      label={t(isFavorite ? 'favorite.remove' : 'favorite.add', { name })}
      onPress={handlePress}
    />
  );
}
