import conformsTo from 'lodash/conformsTo';
import isPlainObject from 'lodash/isPlainObject';
import isString from 'lodash/isString';

const ID_LIST_NAMES = {
  events: 'eventIds',
  teams: 'teamIds',
  competitions: 'competitionIds',
  channels: 'channelIds',
};

/** The fields without which a row cannot be drawn. */
const ENTITY_SHAPES = {
  events: {
    id: isString,
    revision: Number.isInteger,
    status: isString,
    startAt: isString,
    periodScores: Array.isArray,
    leaders: Array.isArray,
    broadcasts: Array.isArray,
  },
  teams: { id: isString, name: isString, shortName: isString },
  competitions: { id: isString, name: isString },
  channels: { id: isString, name: isString, color: isString },
};

function hasExpectedShape(response, requiredLists) {
  return (
    isPlainObject(response) &&
    requiredLists.every(name => Array.isArray(response[name])) &&
    Object.entries(ENTITY_SHAPES).every(([name, shape]) =>
      (response[name] ?? []).every(entity => conformsTo(entity, shape)),
    )
  );
}

/**
 * Splits a response into its top-level entity lists and `data`, which refers to them by id.
 * Throws if it has another shape, as a captive portal's page or another version's entry does.
 */
export function normalizeResponse(response, requiredLists = []) {
  if (!hasExpectedShape(response, requiredLists)) {
    throw new TypeError(
      `The response does not have the lists [${requiredLists}] with valid entities`,
    );
  }
  const entities = {};
  const data = {};
  for (const [name, value] of Object.entries(response)) {
    if (name in ID_LIST_NAMES) {
      entities[name] = value;
      data[ID_LIST_NAMES[name]] = value.map(entity => entity.id);
    } else {
      data[name] = value;
    }
  }
  return { entities, data };
}
