import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ThemedText } from '../../../components/ui';
import { GUTTER, spacing, useAppTheme } from '../../../theme';
import { getRoundName } from '../../../utils/names';
import { COLUMN_GAP, computeBracketLayout, TIE_WIDTH } from './layout';
import { TieCard } from './TieCard';

const TIE_PADDING = 32;
const TIE_TEXT_HEIGHT = 56;
const MAX_FONT_SCALE = 1.5;
const LABEL_OFFSET = 28;

function RoundHeading({ round, style }) {
  const { t } = useTranslation();
  return (
    <ThemedText
      variant="labelStrong"
      role="heading"
      numberOfLines={1}
      style={style}
    >
      {getRoundName({ round }, t)}
    </ThemedText>
  );
}

/** The rounds from `firstColumnIndex` on, as columns joined by lines. */
export function Diagram({ ties, firstColumnIndex, onPressTie }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const tieHeight =
    TIE_PADDING + TIE_TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const { rounds, boxes, connectors, width, height } = computeBracketLayout(
    ties,
    firstColumnIndex,
    tieHeight,
  );
  return (
    <ScrollView
      horizontal
      snapToInterval={TIE_WIDTH + COLUMN_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
    >
      <View style={styles.content}>
        <View style={styles.headings}>
          {rounds.map(round => (
            <RoundHeading key={round} round={round} style={styles.column} />
          ))}
        </View>
        <View style={{ width, height }}>
          <Svg aria-hidden width={width} height={height}>
            <Path
              d={connectors}
              fill="none"
              stroke={colors.borderStrong}
              strokeWidth={1.5}
            />
          </Svg>
          {boxes.map(({ tie, left, top, isLabelled }) => (
            <View
              key={tie.id}
              style={[styles.box, styles.column, { left, top }]}
            >
              {isLabelled && (
                <RoundHeading round={tie.roundName} style={styles.label} />
              )}
              <TieCard
                tie={tie}
                style={{ height: tieHeight }}
                onPress={() => onPressTie(tie)}
              />
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
  headings: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { width: TIE_WIDTH },
  box: { position: 'absolute' },
  label: { position: 'absolute', top: -LABEL_OFFSET },
});
