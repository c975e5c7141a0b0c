import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLocalName } from '../utils/names';
import { CompetitionLogo } from './CompetitionLogo';
import { FavoriteStar } from './FavoriteStar';
import { MenuRow } from './ui';

/** A row that opens League Detail, with the competition's star. */
export function CompetitionLink({ competition, subtitle, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getLocalName(competition, t);
  const openCompetition = () => {
    onOpen?.();
    navigation.push('LeagueDetail', { competitionId: competition.id });
  };
  return (
    <MenuRow
      leading={<CompetitionLogo competition={competition} size={24} />}
      title={name}
      subtitle={subtitle}
      onPress={openCompetition}
      trailing={
        <FavoriteStar
          targetType="competition"
          targetId={competition.id}
          name={name}
        />
      }
    />
  );
}
