import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { DeleteAccountSection } from './DeleteAccountSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      >
        <AccountSection />
        <PreferencesSection />
        <AlertsSection />
        <AboutSection />
        <DeleteAccountSection />
      </ScrollView>
    </Screen>
  );
}
