import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAppTheme } from '../theme';
import { toDateKey } from '../utils/dates';

/** The platform's date picker. Android opens its own dialog; iOS draws inside `Sheet`. */
export function NativeDatePicker({ date, onSelect, onClose, Sheet }) {
  const { t, i18n } = useTranslation('guide');
  const { scheme, colors } = useAppTheme();
  const pickerProps = {
    value: moment(date).toDate(),
    onValueChange: (_event, selectedDate) => onSelect(toDateKey(selectedDate)),
  };
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker {...pickerProps} onDismiss={onClose} firstDayOfWeek={1} />
    );
  }
  return (
    <Sheet isOpen title={t('pickDate')} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
