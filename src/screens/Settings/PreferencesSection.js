import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PlatformsSheet } from '../../components/PlatformsSheet';
import { MenuRow, Panel, ListHeading, RowDivider } from '../../components/ui';
import { getSportName } from '../../sports';
import {
  selectOrderedSports,
  selectSettings,
} from '../../store/records/selectors';
import { ChoiceRow } from './ChoiceRow';

const THEME_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};
const LANGUAGES = ['system', 'tr', 'en'];

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const { platforms } = useSelector(selectSettings);
  const sports = useSelector(selectOrderedSports);
  const [isPlatformsSheetOpen, setIsPlatformsSheetOpen] = useState(false);

  const themeOptions = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`themes.${value}`),
  }));
  const languageOptions = LANGUAGES.map(value => ({
    value,
    title: t(`languages.${value}`),
  }));
  const sportOptions = [
    { value: null, icon: 'view-grid-outline', title: t('allSports') },
    ...sports.map(({ id, icon }) => ({
      value: id,
      icon,
      title: getSportName(id, t),
    })),
  ];

  return (
    <>
      <ListHeading title={t('preferences')} />
      <Panel>
        <ChoiceRow
          settingName="theme"
          icon="theme-light-dark"
          title={t('theme')}
          options={themeOptions}
        />
        <RowDivider />
        <ChoiceRow
          settingName="language"
          icon="translate"
          title={t('language')}
          options={languageOptions}
        />
        <RowDivider />
        <ChoiceRow
          settingName="defaultSportId"
          icon="whistle-outline"
          title={t('defaultSport')}
          options={sportOptions}
        />
        <RowDivider />
        <MenuRow
          icon="television"
          title={t('guide:myChannels')}
          value={platforms.join(', ') || t('noPlatforms')}
          onPress={() => setIsPlatformsSheetOpen(true)}
        />
      </Panel>
      <PlatformsSheet
        isOpen={isPlatformsSheetOpen}
        onClose={() => setIsPlatformsSheetOpen(false)}
      />
    </>
  );
}
