import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PlusRow } from '../../components/PlusRow';
import { MenuRow, Panel, RowDivider } from '../../components/ui';
import { UserAvatar } from '../../components/UserAvatar';
import { selectUser } from '../../store/account/slice';

export function AccountSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const texts = user
    ? {
        title: t('title'),
        subtitle:
          user.email ??
          t('providerAccount', { provider: t(`providers.${user.provider}`) }),
      }
    : { title: t('signIn.row'), subtitle: t('signIn.rowHint') };
  return (
    <Panel>
      <MenuRow
        {...texts}
        leading={<UserAvatar user={user} />}
        onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
      />
      <RowDivider />
      <PlusRow />
    </Panel>
  );
}
