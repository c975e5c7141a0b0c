import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AdSlot } from '../../../components/AdSlot';
import { QueryList } from '../../../components/QueryList';
import { PanelSlice, ListHeading } from '../../../components/ui';
import { markPanelEnds } from '../../../utils/listItems';
import { NoMatches } from '../NoMatches';
import { planTable } from './columns';
import { TableFooter } from './TableFooter';
import { StandingsHeader, TableRow } from './TableRow';

/** A longer name, such as a conference's, is shown as the feed wrote it. */
const MAX_GROUP_CODE_LENGTH = 2;
const HEADER_INDICES = [0];

function getGroupTitle(name, t) {
  if (name.length <= MAX_GROUP_CODE_LENGTH) {
    return t('common:group', { name });
  }
  return t('standings.groups', { returnObjects: true })[name] ?? name;
}

function buildTableItems(rows) {
  const [{ groupName, teamId }] = rows;
  const hasFooter = rows.some(row => row.zone || row.deductedPoints > 0);
  return [
    ...(groupName
      ? [{ key: `title:${groupName}`, type: 'title', groupName }]
      : []),
    ...markPanelEnds([
      { key: `header:${groupName}`, type: 'header', teamId },
      ...rows.map(row => ({
        key: `row:${groupName}:${row.teamId}`,
        type: 'row',
        row,
      })),
      ...(hasFooter
        ? [{ key: `footer:${groupName}`, type: 'footer', rows }]
        : []),
    ]),
  ];
}

/** One table per group. */
export function Standings({ query, columnKeys, showsForm }) {
  const { t } = useTranslation('leagues');
  const rows = query.data?.rows ?? [];
  const plan = planTable(rows, columnKeys, showsForm, useWindowDimensions());

  const tables = Object.values(groupBy(rows, 'groupName'));
  const isSingleTable = tables.length === 1 && !rows[0].groupName;

  const renderItem = ({ item }) =>
    item.type === 'title' ? (
      <ListHeading title={getGroupTitle(item.groupName, t)} />
    ) : (
      <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'header' && (
          <StandingsHeader firstTeamId={item.teamId} plan={plan} />
        )}
        {item.type === 'row' && <TableRow row={item.row} plan={plan} />}
        {item.type === 'footer' && <TableFooter rows={item.rows} />}
      </PanelSlice>
    );

  return (
    <QueryList
      query={query}
      items={tables.flatMap(buildTableItems)}
      stickyHeaderIndices={isSingleTable ? HEADER_INDICES : undefined}
      renderItem={renderItem}
      placeholderShape="line"
      emptyState={<NoMatches />}
      ListFooterComponent={AdSlot}
    />
  );
}
