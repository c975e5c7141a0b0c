import chunk from 'lodash/chunk';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Glyph, ThemedText, Touchable } from '../../components/ui';
import { getSportName, SPORT_DEFINITIONS } from '../../sports';
import { selectSettings } from '../../store/records/selectors';
import { settingsChanged } from '../../store/records/settings';
import { createStylesHook, GUTTER, corners, spacing } from '../../theme';
import { triggerSelectionHaptic } from '../../utils/haptics';
import { OnboardingPage } from './OnboardingPage';

function SportTile({ sport }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const { sportIds } = useSelector(selectSettings);
  const isChosen = sportIds.includes(sport.id);
  const name = getSportName(sport.id, t);
  const toggle = () => {
    triggerSelectionHaptic();
    dispatch(settingsChanged({ sportIds: xor(sportIds, [sport.id]) }));
  };
  return (
    <Touchable
      role="checkbox"
      label={name}
      aria-checked={isChosen}
      onPress={toggle}
      style={[styles.tile, isChosen && styles.chosenTile]}
    >
      <View style={styles.icons}>
        <Glyph
          name={sport.icon}
          size={34}
          color={isChosen ? 'accent' : 'text'}
        />
        <Glyph
          name={isChosen ? 'check-circle' : 'circle-outline'}
          color={isChosen ? 'accent' : 'borderStrong'}
        />
      </View>
      <ThemedText variant="labelStrong">{name}</ThemedText>
    </Touchable>
  );
}

export function SportsStep() {
  const styles = useStyles();
  return (
    <OnboardingPage name="sports">
      {chunk(SPORT_DEFINITIONS, 2).map(pair => (
        <View key={pair[0].id} style={styles.row}>
          {pair.map(sport => (
            <SportTile key={sport.id} sport={sport} />
          ))}
        </View>
      ))}
    </OnboardingPage>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  tile: {
    flex: 1,
    padding: spacing.md,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  chosenTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
