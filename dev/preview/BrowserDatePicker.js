import { useTranslation } from 'react-i18next';
import { useAppTheme } from '../../src/theme';

/** Stands in for the platform's date picker, with the browser's own. */
export function BrowserDatePicker({ date, onSelect, onClose, Sheet }) {
  const { t } = useTranslation('guide');
  const { scheme } = useAppTheme();
  const style = { margin: 16, padding: 12, fontSize: 18, colorScheme: scheme };
  return (
    <Sheet isOpen title={t('pickDate')} onClose={onClose}>
      <input
        type="date"
        aria-label={t('date')}
        defaultValue={date}
        min="2000-01-01"
        style={style}
        onChange={({ target }) => {
          if (target.value && target.validity.valid) {
            onSelect(target.value);
          }
        }}
      />
    </Sheet>
  );
}
