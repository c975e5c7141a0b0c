import { createTestServices } from '../../testing/services';
import { startStore } from '../../testing/startStore';

async function startWithChannels(createChannels) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startStore({ push: { ...createTestServices().push, createChannels } });
}

afterEach(() => jest.restoreAllMocks());

test('a saga that throws runs again after 1 s', async () => {
  const createChannels = jest.fn().mockRejectedValueOnce(new Error('Busy'));
  await startWithChannels(createChannels);

  await jest.advanceTimersByTimeAsync(1000);

  expect(createChannels).toHaveBeenCalledTimes(2);
});

test('a saga that keeps throwing waits twice as long each time', async () => {
  const createChannels = jest.fn().mockRejectedValue(new Error('Busy'));
  await startWithChannels(createChannels);

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(createChannels).toHaveBeenCalledTimes(4);
});
