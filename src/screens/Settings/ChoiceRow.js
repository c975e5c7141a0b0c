import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MenuRow, ModalSheet } from '../../components/ui';
import { selectSettings } from '../../store/records/selectors';
import { settingsChanged } from '../../store/records/settings';

/** Shows one setting and opens its `options`, each `{ value, title, icon? }`, in a sheet. */
export function ChoiceRow({ settingName, title, icon, options }) {
  const dispatch = useDispatch();
  const currentValue = useSelector(selectSettings)[settingName];
  const [isOpen, setIsOpen] = useState(false);
  const choose = value => {
    setIsOpen(false);
    dispatch(settingsChanged({ [settingName]: value }));
  };
  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === currentValue)?.title}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isOpen={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        {options.map(option => (
          <MenuRow
            key={option.title}
            role="radio"
            icon={option.icon}
            title={option.title}
            isChecked={option.value === currentValue}
            onPress={() => choose(option.value)}
          />
        ))}
      </ModalSheet>
    </>
  );
}
