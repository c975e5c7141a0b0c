import {
  createAlertRoutes,
  startPermittedStore,
} from '../../../testing/alerts';

const createMessage = (id, collapseId = id) => ({
  title: 'Galatasaray 1-0 Fenerbahçe',
  body: `Gol! ${id}`,
  data: { id, collapseId, channelId: 'goal', type: 'goal', eventId: 'derby' },
});

const startApp = () => startPermittedStore({ routes: createAlertRoutes() });

/** Delivers `messages` and returns the bodies that are then on screen. */
async function deliverMessages({ services: { push } }, ...messages) {
  messages.forEach(push.emitMessage);
  await jest.advanceTimersByTimeAsync(0);
  return push.tray.listNotifications().map(notification => notification.body);
}

test('messages that arrive together are all displayed, in order', async () => {
  const bodies = await deliverMessages(
    await startApp(),
    createMessage('a'),
    createMessage('b'),
  );

  expect(bodies).toEqual(['Gol! b', 'Gol! a']);
});

test('a redelivered message is not displayed again, even after a relaunch', async () => {
  const firstRun = await startApp();
  await deliverMessages(firstRun, createMessage('a'));
  firstRun.stop();

  const bodies = await deliverMessages(await startApp(), createMessage('a'));

  expect(bodies).toEqual([]);
});

test('a message replaces the one with the same collapse id', async () => {
  const bodies = await deliverMessages(
    await startApp(),
    createMessage('a', 'goals'),
    createMessage('b', 'goals'),
  );

  expect(bodies).toEqual(['Gol! b']);
});
