/** The name of a team or competition in the language of `t`. */
export const getLocalName = (entity, t) =>
  (t('common:language') === 'en' && entity.nameEn) || entity.name;

/** A team's name with the women's marker. `isShort` prefers its short name. */
export function getTeamName(team, t, { isShort = false } = {}) {
  const hasShortName = isShort && team.shortName !== team.name;
  const name = hasShortName ? team.shortName : getLocalName(team, t);
  const isWomensSide = team.gender === 'women' && team.kind !== 'athlete';
  return isWomensSide ? t('common:womensSide', { name }) : name;
}

export function getRoundName({ round, groupName }, t) {
  if (groupName) {
    return t('common:group', { name: groupName });
  }
  if (!round) {
    return null;
  }
  return /^\d+$/.test(round)
    ? t('common:matchday', { number: round })
    : translateKey('common:rounds', round, t);
}

/** Translates a key that a feed supplies, falling back to the key's own text. */
export const translateKey = (groupPath, key, t) =>
  t(groupPath, { returnObjects: true })[key] ?? key.replace(/_/g, ' ');

/** "Home – Away", or a session's title and type. */
export function getEventTitle(event, homeTeam, awayTeam, t) {
  if (homeTeam && awayTeam) {
    return `${getTeamName(homeTeam, t)} – ${getTeamName(awayTeam, t)}`;
  }
  const session =
    event.sessionType && translateKey('sports:sessions', event.sessionType, t);
  return [event.title, session].filter(Boolean).join(' · ');
}

export function getInitials(team) {
  const words = team.shortName.split(/[\s.]+/).filter(Boolean);
  const letters =
    words.length > 1 ? words[0][0] + words.at(-1)[0] : words[0].slice(0, 1);
  return team.abbreviation ?? letters;
}
