const getTimeFromNow = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

/** A feed record of Galatasaray - Fenerbahçe, one hour from now. */
const createRecord = fields => ({
  id: 'derby',
  competition: 'super-lig',
  season: '2026/27',
  round: '17',
  startAt: getTimeFromNow(60),
  home: 'Galatasaray',
  away: 'Fenerbahçe',
  ...fields,
});

const createLiveRecord = fields =>
  createRecord({
    status: 'live',
    minute: 30,
    homeScore: 0,
    awayScore: 0,
    startAt: getTimeFromNow(-30),
    ...fields,
  });

module.exports = { createLiveRecord, createRecord, getTimeFromNow };
