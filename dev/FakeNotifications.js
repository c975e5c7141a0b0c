import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Glyph,
  GlyphButton,
  ThemedText,
  Touchable,
} from '../src/components/ui';
import { useServices } from '../src/services/context';
import { createStylesHook, corners, spacing } from '../src/theme';

const VISIBLE_DURATION_MS = 10_000;
const MAX_VISIBLE_COUNT = 3;

function Banner({ notification, tray }) {
  const styles = useStyles();
  const { id, title, body } = notification;
  useEffect(() => {
    const timer = setTimeout(
      tray.dismissNotification,
      VISIBLE_DURATION_MS,
      notification.id,
    );
    return () => clearTimeout(timer);
  }, [notification, tray]);
  return (
    <View testID="notification" style={styles.banner}>
      <Touchable
        label={`${title}, ${body}`}
        onPress={() => tray.tapNotification(notification)}
        style={styles.content}
      >
        <View style={styles.appIcon}>
          <Glyph name="bell-ring" color="accentForeground" />
        </View>
        <View style={styles.texts}>
          <ThemedText variant="labelStrong">{title}</ThemedText>
          <ThemedText variant="label" color="textSubdued">
            {body}
          </ThemedText>
        </View>
      </Touchable>
      <GlyphButton
        icon="close"
        size={18}
        color="textSubdued"
        label="Dismiss notification"
        onPress={() => tray.dismissNotification(id)}
      />
    </View>
  );
}

function Tray({ tray }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const notifications = useSyncExternalStore(
    tray.subscribe,
    tray.listNotifications,
  );
  return (
    <View style={[styles.tray, { top }]}>
      {notifications.slice(0, MAX_VISIBLE_COUNT).map(notification => (
        <Banner key={notification.id} notification={notification} tray={tray} />
      ))}
    </View>
  );
}

/** Draws the fake notification centre's banners. A phone has the system's own. */
export function FakeNotifications() {
  const { tray } = useServices().push;
  return tray ? <Tray tray={tray} /> : null;
}

const useStyles = createStylesHook(colors => ({
  tray: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  banner: {
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceFloating,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    padding: spacing.md,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  appIcon: {
    width: 36,
    height: 36,
    borderRadius: corners.chip,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
}));
