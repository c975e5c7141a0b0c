import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  GlyphButton,
  MenuRow,
  Panel,
  RowDivider,
  ThemedText,
} from '../../components/ui';
import { selectIsOnline } from '../../store/device/slice';
import { selectFavoriteIds } from '../../store/records/selectors';
import {
  selectQueue,
  selectSyncedAt,
  selectSyncStatus,
  syncRequested,
} from '../../store/sync/slice';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../theme';
import { formatDate, formatTimeOfDay } from '../../utils/dates';

const STATUS_ICONS = {
  idle: 'cloud-check',
  syncing: 'cloud-sync',
  failed: 'cloud-alert',
  offline: 'cloud-off-outline',
};

const selectPreferenceCount = state =>
  Object.values(state.alertPreferences).filter(record => !record.deleted)
    .length;

function RecordCounts() {
  const { t } = useTranslation('account');
  const favoriteIds = useSelector(selectFavoriteIds);
  const counts = {
    teams: favoriteIds.team.length,
    competitions: favoriteIds.competition.length,
    alertPreferences: useSelector(selectPreferenceCount),
  };
  return (
    <View style={styles.counts}>
      {Object.entries(counts).map(([name, count]) => (
        <View key={name} accessible style={styles.count}>
          <ThemedText variant="title">{count}</ThemedText>
          <ThemedText variant="detail" color="textSubdued" align="center">
            {t(`sync.${name}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

function formatLastSync(syncedAt, t) {
  return syncedAt
    ? t('sync.lastSynced', {
        time: `${formatDate(syncedAt, 'dayMonth', t)} ${formatTimeOfDay(syncedAt)}`,
      })
    : t('sync.neverSynced');
}

function SyncControl({ isSyncing }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { colors } = useAppTheme();
  return isSyncing ? (
    <ActivityIndicator color={colors.accent} style={styles.spinner} />
  ) : (
    <GlyphButton
      icon="refresh"
      color="accent"
      label={t('sync.now')}
      onPress={() => dispatch(syncRequested())}
    />
  );
}

export function SyncPanel() {
  const { t } = useTranslation('account');
  const status = useSelector(state =>
    selectIsOnline(state) ? selectSyncStatus(state) : 'offline',
  );
  const hasQueuedEdits = useSelector(selectQueue).length > 0;
  const syncedAt = useSelector(selectSyncedAt);
  return (
    <Panel>
      <RecordCounts />
      <RowDivider />
      <MenuRow
        icon={STATUS_ICONS[status]}
        color={status === 'failed' ? 'danger' : 'text'}
        title={t(`sync.${status}`)}
        subtitle={
          hasQueuedEdits && status !== 'syncing'
            ? t('sync.pending')
            : formatLastSync(syncedAt, t)
        }
        trailing={
          status === 'offline' ? null : (
            <SyncControl isSyncing={status === 'syncing'} />
          )
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: spacing.md, flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
  spinner: { width: MIN_TOUCH_SIZE },
});
