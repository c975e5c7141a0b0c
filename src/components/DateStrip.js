import range from 'lodash/range';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../store/device/slice';
import { createStylesHook, corners, spacing } from '../theme';
import { addDays, formatDate } from '../utils/dates';
import { ThemedText, Touchable } from './ui';

const DAY_RADIUS = 7;
const VISIBLE_DAY_COUNT = 7;
const SIDE_PADDING = spacing.md;

/**
 * Returns `[date, selectDate]`. Until another day is chosen, `date` follows today past midnight.
 */
export function useSelectedDate() {
  const today = useSelector(selectToday);
  const [chosenDate, setChosenDate] = useState(null);
  return [
    chosenDate ?? today,
    date => setChosenDate(date === today ? null : date),
  ];
}

/** Today ±7 days, plus the selected date when it lies outside them. */
function listDates(today, selectedDate) {
  const dates = range(-DAY_RADIUS, DAY_RADIUS + 1).map(offset =>
    addDays(today, offset),
  );
  return [...new Set([...dates, selectedDate])].sort();
}

export function DateStrip({ selectedDate, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useSelector(selectToday);
  const scrollRef = useRef(null);
  const [dayWidth, setDayWidth] = useState(0);
  const dates = listDates(today, selectedDate);
  const selectedIndex = dates.indexOf(selectedDate);

  const centerOffset =
    (selectedIndex - Math.floor(VISIBLE_DAY_COUNT / 2)) * dayWidth;
  useEffect(() => {
    scrollRef.current.scrollTo({ x: centerOffset, animated: false });
  }, [centerOffset]);

  const measureDays = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) {
      setDayWidth((layout.width - 2 * SIDE_PADDING) / VISIBLE_DAY_COUNT);
    }
  };
  const getDayLabel = date => {
    if (date === today) {
      return t('today');
    }
    const isWithinRange =
      date >= addDays(today, -DAY_RADIUS) && date <= addDays(today, DAY_RADIUS);
    return formatDate(date, isWithinRange ? 'weekday' : 'month', t);
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={measureDays}
      onContentSizeChange={() =>
        scrollRef.current.scrollTo({ x: centerOffset, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => {
        const isSelected = date === selectedDate;
        const unselectedColor = date === today ? 'accent' : 'textSubdued';
        return (
          <Touchable
            key={date}
            label={formatDate(date, 'long', t)}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              { width: dayWidth },
              isSelected && styles.selected,
            ]}
          >
            <ThemedText
              variant="tabLabel"
              numberOfLines={1}
              color={isSelected ? 'accentForeground' : unselectedColor}
            >
              {getDayLabel(date)}
            </ThemedText>
            <ThemedText
              variant="score"
              numberOfLines={1}
              color={isSelected ? 'accentForeground' : 'text'}
            >
              {Number(date.slice(-2))}
            </ThemedText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: 2 },
  content: { paddingHorizontal: SIDE_PADDING },
  day: {
    minHeight: 46,
    borderRadius: corners.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accent },
}));
