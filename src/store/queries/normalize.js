const ID_LIST_NAMES = {
  events: 'eventIds',
  teams: 'teamIds',
  competitions: 'competitionIds',
  channels: 'channelIds',
};

/** Splits a response into its top-level entity lists and `data`, which refers to them by id. */
export function normalizeResponse(response) {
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
