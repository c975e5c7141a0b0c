import keyBy from 'lodash/keyBy';
import { americanFootball } from './americanFootball';
import { basketball } from './basketball';
import { football } from './football';
import { handball } from './handball';
import { mma } from './mma';
import { motorsport } from './motorsport';
import { tennis } from './tennis';
import { unknownSport } from './unknownSport';
import { volleyball } from './volleyball';

export const SPORT_DEFINITIONS = [
  football,
  basketball,
  volleyball,
  tennis,
  handball,
  mma,
  americanFootball,
  motorsport,
];

const sportsById = keyBy(SPORT_DEFINITIONS, 'id');

export const getSportDefinition = sportId =>
  sportsById[sportId] ?? unknownSport;

export const getSportName = (sportId, t) =>
  t(`sports:names.${getSportDefinition(sportId).id}`);
