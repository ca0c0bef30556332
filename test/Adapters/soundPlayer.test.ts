import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSoundPlayer } from '@Adapters/soundPlayer';
import { createAudioPlayer } from 'expo-audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let nativePlayers;

beforeEach(() => {
  nativePlayers = [];
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    const player = {
      isPlaying: false,
      play: () => (player.isPlaying = true),
      pause: () => (player.isPlaying = false),
      addListener: (_eventName, listener) => Object.assign(player, { emitStatus: listener }),
      remove: jest.fn(),
      release: jest.fn(),
    };
    nativePlayers.push(player);
    return player;
  });
});

it('releases the native player when the sound ends', async () => {
  const playback = createSoundPlayer().playSound('chime');
  await flushPromises();

  nativePlayers[0].emitStatus({ didJustFinish: true, error: null });
  await playback;

  expect(nativePlayers[0].release).toHaveBeenCalledTimes(1);
});

it('rejects when the native player reports an error', async () => {
  const playback = createSoundPlayer().playSound('chime');
  await flushPromises();

  nativePlayers[0].emitStatus({ didJustFinish: false, error: 'Decoder failed' });

  await expect(playback).rejects.toThrow('Decoder failed');
});

it('stops the previous sound when another starts', async () => {
  const soundPlayer = createSoundPlayer();
  soundPlayer.playSound('chime');
  await flushPromises();

  soundPlayer.playSound('harp');
  await flushPromises();

  expect(nativePlayers.map((player) => player.isPlaying)).toEqual([false, true]);
});

it('does not start a sound that was stopped during audio setup', async () => {
  const soundPlayer = createSoundPlayer();
  const playback = soundPlayer.playSound('chime');

  soundPlayer.stopSound();
  await playback;

  expect(nativePlayers).toEqual([]);
});
