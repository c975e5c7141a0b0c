import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

const MAX_RESULT_COUNT = 20;
const MIN_INFIX_LENGTH = 3;

/** Lower-case ASCII words, as the server folds them: `İ`, `I` and `ı` become `i`. */
export const foldText = text =>
  deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** 0 for an exact match, 1 for word prefixes, 2 for infixes, and Infinity for no match. */
function rankName(key, name) {
  const words = key.split(' ');
  const isPrefix = word => ` ${name}`.includes(` ${word}`);
  const isInfix = word =>
    word.length >= MIN_INFIX_LENGTH && name.includes(word);
  if (key === name) {
    return 0;
  }
  if (words.every(isPrefix)) {
    return 1;
  }
  return words.every(word => isPrefix(word) || isInfix(word)) ? 2 : Infinity;
}

/** Returns the teams or competitions with a name that matches the folded `key`, best first. */
export function findByName(entities, key) {
  const matches = entities.map(entity => {
    const names = [
      entity.name,
      entity.nameEn,
      entity.shortName,
      entity.abbreviation,
    ];
    const ranks = names
      .filter(Boolean)
      .map(name => rankName(key, foldText(name)));
    return { entity, rank: Math.min(...ranks) };
  });
  return sortBy(
    matches.filter(match => match.rank < Infinity),
    ['rank', 'entity.displayOrder', 'entity.id'],
  )
    .slice(0, MAX_RESULT_COUNT)
    .map(match => match.entity);
}
