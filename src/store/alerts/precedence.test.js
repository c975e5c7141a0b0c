import { createEvent } from '../../../testing/fixtures';
import { getPreferenceKey } from '../records/alertPreferences';
import { createEventTarget, resolveAlert } from './precedence';

const HOME = 'galatasaray';
const AWAY = 'fenerbahce';
const TARGETS = {
  default: { scope: 'default', targetId: null },
  home: { scope: 'team', targetId: HOME },
  event: { scope: 'event', targetId: 'derby' },
};

test.each([
  ['nothing is followed', [], { default: true }, false, null],
  ['a followed team has no preference', [HOME], {}, true, 'default'],
  ['the default is off', [HOME], { default: false }, false, 'default'],
  [
    'a team overrides the default',
    [HOME],
    { default: false, home: true },
    true,
    'team',
  ],
  ['an unfollowed team has a preference', [], { home: null }, true, 'default'],
  [
    'the event overrides its team',
    [HOME],
    { home: true, event: false },
    false,
    'event',
  ],
  [
    'the event inherits from its team',
    [HOME],
    { home: false, event: null },
    false,
    'team',
  ],
  ['only the event has a preference', [], { event: null }, true, 'default'],
  [
    'one of two followed teams is off',
    [HOME, AWAY],
    { home: false },
    true,
    'team',
  ],
])(
  'when %s, the goal alert resolves as the server decides it',
  (_name, followedTeamIds, flags, isEnabled, source) => {
    const preferences = Object.fromEntries(
      Object.entries(flags).map(([name, goal]) => [
        getPreferenceKey(TARGETS[name]),
        { goal },
      ]),
    );

    const alert = resolveAlert(
      { followedTeamIds, preferences },
      createEventTarget(createEvent()),
      'goal',
    );

    expect(alert).toEqual({ isEnabled, source });
  },
);
