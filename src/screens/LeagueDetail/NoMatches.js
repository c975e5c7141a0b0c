import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../../components/ui';

export function NoMatches() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  return (
    <MessageView
      icon="calendar-blank-outline"
      title={t('noData')}
      hint={t('noDataHint')}
      action={{
        title: t('openGuide'),
        onPress: () => navigation.navigate('TvGuide'),
      }}
    />
  );
}
