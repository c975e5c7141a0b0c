import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CompetitionLink } from '../../components/CompetitionLink';
import { EventRow } from '../../components/EventRow';
import {
  MessageView,
  Panel,
  PanelSlice,
  ListHeading,
  ThemedText,
} from '../../components/ui';
import { useCompetition, useEvent } from '../../store/entities/hooks';
import { spacing } from '../../theme';
import { formatDate, getEventDateKey } from '../../utils/dates';
import { isInPlay } from '../../utils/eventPhase';

function NextEventItem({ item }) {
  const { t } = useTranslation('team');
  const event = useEvent(item.id);
  return (
    <>
      <ListHeading
        title={t(isInPlay(event) ? 'liveEvent' : item.key)}
        trailing={
          <ThemedText variant="label" color="textSubdued">
            {formatDate(getEventDateKey(event), 'long', t)}
          </ThemedText>
        }
      />
      <Panel>
        <EventRow eventId={item.id} showsCompetition />
      </Panel>
    </>
  );
}

/** A session's row names only its leaders, so a driver's own result stands under it. */
function EventItem({ item, team, detail }) {
  const { t } = useTranslation('team');
  const result = detail.sessionResults[item.id];
  return (
    <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
      <EventRow eventId={item.id} showsCompetition showsDate />
      {result && (
        <ThemedText variant="labelStrong" color="accent" style={styles.result}>
          {`${team.shortName} · ${result.isDnf ? t('didNotFinish') : t('position', { position: result.position })}`}
        </ThemedText>
      )}
    </PanelSlice>
  );
}

function CompetitionItem({ item }) {
  return (
    <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
      <CompetitionLink competition={useCompetition(item.id)} />
    </PanelSlice>
  );
}

function TitleItem({ item }) {
  const { t } = useTranslation('team');
  return <ListHeading title={t(item.key)} />;
}

function EmptyItem() {
  const { t } = useTranslation('team');
  return (
    <MessageView
      icon="calendar-blank-outline"
      title={t('empty')}
      hint={t('emptyHint')}
    />
  );
}

const COMPONENTS = {
  nextEvent: NextEventItem,
  event: EventItem,
  competition: CompetitionItem,
  title: TitleItem,
  empty: EmptyItem,
};

export function TeamItem(props) {
  const Item = COMPONENTS[props.item.type];
  return <Item {...props} />;
}

const styles = StyleSheet.create({
  result: {
    paddingLeft: 58,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
