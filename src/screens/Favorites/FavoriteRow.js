import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';
import { CompetitionLogo } from '../../components/CompetitionLogo';
import { TeamCrest } from '../../components/TeamCrest';
import { Glyph, ThemedText, Touchable } from '../../components/ui';
import { getSportName } from '../../sports';
import { toggleFavorite } from '../../store/records/toggleFavorite';
import { createStylesHook, GUTTER, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { triggerSelectionHaptic } from '../../utils/haptics';
import { getLocalName, getTeamName } from '../../utils/names';

const REMOVE_THRESHOLD = 96;

function RemoveBackdrop() {
  const { t } = useTranslation('favorites');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.removeBackdrop}>
      <Glyph name="star-off-outline" color="onBrand" />
      <ThemedText variant="labelStrong" color="onBrand">
        {t('remove')}
      </ThemedText>
    </View>
  );
}

const renderRemoveBackdrop = () => <RemoveBackdrop />;

export function FavoriteRow({ targetType, target, onMove }) {
  const { t } = useTranslation('favorites');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useStyles();
  const drag = useReorderableDrag();
  // The row moves with the finger, so a swipe also ends on it; that is not a tap.
  const isSwipedRef = useRef(false);
  const isTeam = targetType === 'team';
  const name = isTeam ? getTeamName(target, t) : getLocalName(target, t);
  const sportName = getSportName(target.sportId, t);

  const open = () =>
    isTeam
      ? navigation.push('Team', { teamId: target.id })
      : navigation.push('LeagueDetail', { competitionId: target.id });
  const remove = () =>
    dispatch(toggleFavorite({ targetType, targetId: target.id }, name));
  const startDrag = () => {
    triggerSelectionHaptic();
    drag();
  };
  const screenReaderActions = {
    moveUp: () => onMove(-1),
    moveDown: () => onMove(1),
    remove,
  };

  return (
    <ReanimatedSwipeable
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={renderRemoveBackdrop}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      onSwipeableOpen={remove}
    >
      <View style={styles.row}>
        <Touchable
          label={`${name}, ${sportName}`}
          accessibilityActions={Object.keys(screenReaderActions).map(key => ({
            name: key,
            label: t(key),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            screenReaderActions[nativeEvent.actionName]()
          }
          onPress={() => !isSwipedRef.current && open()}
          onLongPress={startDrag}
          style={styles.main}
        >
          {isTeam ? (
            <TeamCrest team={target} size={28} />
          ) : (
            <CompetitionLogo competition={target} size={28} />
          )}
          <View style={styles.texts}>
            <ThemedText numberOfLines={1}>{name}</ThemedText>
            <ThemedText variant="detail" color="textSubdued">
              {sportName}
            </ThemedText>
          </View>
        </Touchable>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-handle-${target.id}`}
          onPressIn={startDrag}
          style={styles.handle}
        >
          <Glyph name="drag-horizontal-variant" size={22} color="textSubdued" />
        </Pressable>
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    minHeight: 56,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBackdrop: {
    flex: 1,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.loss,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
