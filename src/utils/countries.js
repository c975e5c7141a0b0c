import { getSportName } from '../sports';

/** Returns undefined for a country that hosts no competition of the catalog. */
export const getCountryName = (countryCode, t) =>
  t('leagues:countries', { returnObjects: true })[countryCode];

/** A team's or competition's "Futbol · Türkiye". A national team's name is its country. */
export function describeOrigin({ sportId, kind, country, countryCode }, t) {
  const countryName =
    kind !== 'national' && getCountryName(country ?? countryCode, t);
  return [getSportName(sportId, t), countryName].filter(Boolean).join(' · ');
}
