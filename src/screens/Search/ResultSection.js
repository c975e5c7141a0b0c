import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FavoriteStar } from '../../components/FavoriteStar';
import { TeamCrest } from '../../components/TeamCrest';
import { MenuRow, PanelSlice, ListHeading } from '../../components/ui';
import { describeOrigin } from '../../utils/countries';
import { getTeamName } from '../../utils/names';

/** A titled card of rows; nothing if `items` is empty. */
export function ResultSection({ title, trailing, items, renderItem }) {
  return (
    items.length > 0 && (
      <>
        <ListHeading title={title} trailing={trailing} />
        {items.map((item, index) => (
          <PanelSlice
            key={item.id ?? item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          >
            {renderItem(item)}
          </PanelSlice>
        ))}
      </>
    )
  );
}

export function TeamLink({ team, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getTeamName(team, t);
  const openTeam = () => {
    onOpen();
    navigation.push('Team', { teamId: team.id });
  };
  return (
    <MenuRow
      leading={<TeamCrest team={team} size={24} />}
      title={name}
      subtitle={describeOrigin(team, t)}
      onPress={openTeam}
      trailing={
        <FavoriteStar targetType="team" targetId={team.id} name={name} />
      }
    />
  );
}
