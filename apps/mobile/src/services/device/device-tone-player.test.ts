import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createDeviceTonePlayer } from './device-tone-player';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => ({
  Paths: { bundle: 'file:///WorkdayAlarm.app' },
  File: jest.fn((directory, fileName) => ({ uri: `${directory}/${fileName}` })),
}));

function getCreatedPlayer(index) {
  return jest.mocked(createAudioPlayer).mock.results[index].value;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'tone_6'],
  ['ios', 'file:///WorkdayAlarm.app/tone_6.wav'],
])('on %s, a tone plays from the native resource %s', async (platform, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createDeviceTonePlayer().playTone(6);

  expect(createAudioPlayer).toHaveBeenCalledWith(expectedUri);
});

test('a tone plays in a loop', async () => {
  await createDeviceTonePlayer().playTone(6);

  expect(getCreatedPlayer(0).loop).toBe(true);
  expect(getCreatedPlayer(0).play).toHaveBeenCalledTimes(1);
});

test('a tone plays while the phone is on silent', async () => {
  await createDeviceTonePlayer().playTone(6);

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test('playing a second tone releases the first player', async () => {
  const tonePlayer = createDeviceTonePlayer();
  await tonePlayer.playTone(1);

  await tonePlayer.playTone(2);

  expect(getCreatedPlayer(0).release).toHaveBeenCalledTimes(1);
});

test('a tone that is stopped before it starts never plays', async () => {
  const tonePlayer = createDeviceTonePlayer();

  const pendingPlay = tonePlayer.playTone(1);
  tonePlayer.stopTone();
  await pendingPlay;

  expect(getCreatedPlayer(0).play).not.toHaveBeenCalled();
});
