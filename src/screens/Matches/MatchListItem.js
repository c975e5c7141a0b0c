import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdSlot } from '../../components/AdSlot';
import { getCompetitionName } from '../../components/competitionName';
import { CompetitionLogo } from '../../components/CompetitionLogo';
import { EventRow } from '../../components/EventRow';
import { Glyph, PanelSlice, ThemedText, Touchable } from '../../components/ui';
import { useCompetition } from '../../store/entities/hooks';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getRoundName } from '../../utils/names';

function SectionHeader({ leading, title, subtitle, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.header}>
      {leading}
      <ThemedText variant="labelStrong" numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText
        variant="detail"
        color="textSubdued"
        numberOfLines={1}
        style={styles.subtitle}
      >
        {subtitle}
      </ThemedText>
      {onPress && <Glyph name="chevron-right" color="textSubdued" />}
    </Container>
  );
}

function LeagueHeader({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const competition = useCompetition(item.competitionId);
  return (
    <SectionHeader
      leading={<CompetitionLogo competition={competition} />}
      title={getCompetitionName(competition, t)}
      subtitle={getRoundName(item, t)}
      onPress={() =>
        navigation.push('LeagueDetail', { competitionId: competition.id })
      }
    />
  );
}

function FavoritesHeader() {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  return (
    <SectionHeader
      leading={<Glyph name="star" color="favorite" />}
      title={t('favorites')}
      onPress={() => navigation.navigate('Favorites')}
    />
  );
}

function AllMatchesHeader() {
  const { t } = useTranslation('matches');
  return (
    <SectionHeader
      leading={<Glyph name="clock-outline" color="accent" />}
      title={t('allMatches')}
    />
  );
}

const HEADERS = {
  league: LeagueHeader,
  favorites: FavoritesHeader,
  all: AllMatchesHeader,
};

export function renderMatchItem({ item }) {
  if (item.type === 'ad') {
    return <AdSlot adIndex={item.adIndex} />;
  }
  const Header = HEADERS[item.type];
  return (
    <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
      {Header ? (
        <Header item={item} />
      ) : (
        <EventRow
          eventId={item.eventId}
          showsCompetition={item.showsCompetition}
        />
      )}
    </PanelSlice>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  subtitle: { flex: 1 },
});
