import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getStatusLabel,
  joinStatusLabel,
} from '../../../components/EventRow/statusLabel';
import { Glyph, MenuRow, Panel } from '../../../components/ui';
import { useEvent, useEventPhase } from '../../../store/entities/hooks';
import { spacing } from '../../../theme';
import { formatDate, getEventDateKey } from '../../../utils/dates';
import { translateKey } from '../../../utils/names';
import { PanelHeading } from '../PanelHeading';

function SessionRow({ eventId, isCurrent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent(eventId);
  const phase = useEventPhase(eventId);
  return (
    <MenuRow
      title={
        event.sessionType
          ? translateKey('sports:sessions', event.sessionType, t)
          : event.title
      }
      subtitle={formatDate(getEventDateKey(event), 'long', t)}
      value={joinStatusLabel(getStatusLabel(event, phase, t))}
      color={isCurrent ? 'accent' : 'text'}
      trailing={
        isCurrent && (
          <Glyph name="circle-medium" color="accent" style={styles.marker} />
        )
      }
      onPress={isCurrent ? undefined : () => navigation.setParams({ eventId })}
    />
  );
}

/** The weekend's sessions. Choosing one replaces this one, so that Back leaves the weekend. */
export function Sessions({ match }) {
  const { t } = useTranslation('match');
  return (
    <Panel>
      <PanelHeading title={t('sessions')} />
      {match.detail.sessionIds.map(id => (
        <SessionRow key={id} eventId={id} isCurrent={id === match.event.id} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ marker: { marginHorizontal: spacing.sm } });
