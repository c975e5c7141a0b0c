import { useTranslation } from 'react-i18next';
import { CompetitionLink } from '../../components/CompetitionLink';
import { MessageView, RowPlaceholders } from '../../components/ui';
import { describeOrigin } from '../../utils/countries';
import { ResultSection, TeamLink } from './ResultSection';

/** `search` is the result of `useSearch`. */
export function Results({ search, onOpen }) {
  const { t } = useTranslation('search');
  const { teams, competitions, status } = search;
  if (teams.length === 0 && competitions.length === 0) {
    if (status === 'loading') {
      return <RowPlaceholders shape="line" />;
    }
    return status === 'ready' ? (
      <MessageView
        icon="magnify-close"
        title={t('noResults')}
        hint={t('noResultsHint')}
      />
    ) : (
      <MessageView
        icon="cloud-off-outline"
        title={t('noLocalResults')}
        hint={t('noLocalResultsHint')}
      />
    );
  }
  return (
    <>
      <ResultSection
        title={t('teams')}
        items={teams}
        renderItem={team => <TeamLink team={team} onOpen={onOpen} />}
      />
      <ResultSection
        title={t('leagues')}
        items={competitions}
        renderItem={competition => (
          <CompetitionLink
            competition={competition}
            subtitle={describeOrigin(competition, t)}
            onOpen={onOpen}
          />
        )}
      />
    </>
  );
}
