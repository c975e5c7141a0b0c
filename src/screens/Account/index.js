import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DeleteAccountRow } from '../../components/DeleteAccountRow';
import { PitchBackdrop } from '../../components/PitchBackdrop';
import { PlusRow } from '../../components/PlusRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import {
  Panel,
  ListHeading,
  RowDivider,
  ThemedText,
} from '../../components/ui';
import { UserAvatar } from '../../components/UserAvatar';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { selectUser } from '../../store/account/slice';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { SignOutRow } from './SignOutRow';
import { SyncPanel } from './SyncPanel';

function ProfilePanel({ user }) {
  const { t } = useTranslation('account');
  return (
    <Panel>
      <View accessible style={styles.profile}>
        <PitchBackdrop />
        <UserAvatar user={user} size={56} />
        <View style={styles.texts}>
          <ThemedText variant="title">
            {t('providerAccount', {
              provider: t(`providers.${user.provider}`),
            })}
          </ThemedText>
          {user.email !== null && (
            <ThemedText
              variant="label"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {user.email}
            </ThemedText>
          )}
          <ThemedText variant="detail">
            {t('memberSince', {
              date: formatDate(user.createdAt, 'dayMonthYear', t),
            })}
          </ThemedText>
        </View>
      </View>
      <RowDivider />
      <PlusRow />
    </Panel>
  );
}

export function AccountScreen() {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  const paddingBottom = useBottomClearance();
  useGoBackWhen(user === null);

  return (
    <Screen>
      <StackHeader title={t('title')} />
      {user && (
        <ScrollView contentContainerStyle={{ paddingBottom }}>
          <ProfilePanel user={user} />
          <ListHeading title={t('sync.title')} />
          <SyncPanel />
          <Panel>
            <SignOutRow />
            <RowDivider />
            <DeleteAccountRow />
          </Panel>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    padding: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
});
