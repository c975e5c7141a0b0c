import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../components/ui';
import { spacing } from '../../../theme';
import { HeadingLabel, PanelHeading } from '../PanelHeading';
import { IncidentRow } from './IncidentRow';
import { groupIncidents } from './timelineGroups';

export function Timeline({ match }) {
  const { t } = useTranslation();
  const groups = groupIncidents(
    match.event,
    match.detail.incidents,
    match.sport.periods,
    t,
  );
  return (
    <Panel testID="timeline">
      {groups.map(({ title, score, incidents }) => (
        <Fragment key={title}>
          <PanelHeading title={title}>
            {score && (
              <HeadingLabel>{`${score.home} – ${score.away}`}</HeadingLabel>
            )}
          </PanelHeading>
          {incidents.length > 0 && (
            <View style={styles.incidents}>
              {incidents.map(incident => (
                <IncidentRow
                  key={incident.id}
                  incident={incident}
                  match={match}
                />
              ))}
            </View>
          )}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  incidents: { paddingVertical: spacing.xs },
});
