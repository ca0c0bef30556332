import { readdirSync, readFileSync } from 'node:fs';

import { BUNDLED_SOUND_IDS } from '@Domain/sound';

import { SOUND_DEFINITIONS } from '../../scripts/sounds/definitions';
import { SAMPLE_RATE, synthesizeSound } from '../../scripts/sounds/synthesis';
import { encodeWav } from '../../scripts/sounds/wav';

function readSoundFile(soundId: string) {
  return readFileSync(`assets/sounds/${soundId}.wav`);
}

function decodeSamples(file: Buffer) {
  return Array.from(
    { length: file.readUInt32LE(40) / 2 },
    (_, index) => file.readInt16LE(44 + index * 2) / 32_768,
  );
}

function getPeak(samples: number[]) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The sixth difference is a high-pass filter: it suppresses tones and amplifies a step tenfold. */
function filterHighPass(samples: number[]) {
  let filtered = samples;
  for (let order = 0; order < 6; order += 1) {
    const previous = filtered;
    filtered = previous.slice(1).map((sample, index) => sample - previous[index]);
  }
  return filtered;
}

it('has one file for each sound id', () => {
  expect(readdirSync('assets/sounds').sort()).toEqual(
    BUNDLED_SOUND_IDS.map((soundId) => `${soundId}.wav`).sort(),
  );
});

describe.each(BUNDLED_SOUND_IDS)('%s', (soundId) => {
  const file = readSoundFile(soundId);
  const samples = decodeSamples(file);

  it('is a valid Android resource name', () => {
    expect(soundId).toMatch(/^[a-z][a-z0-9_]*$/);
  });

  it('equals the output of the script', () => {
    const expected = encodeWav(synthesizeSound(SOUND_DEFINITIONS[soundId]), SAMPLE_RATE);

    expect(file.equals(expected)).toBe(true);
  });

  it('is mono 16-bit PCM', () => {
    expect({
      container: file.toString('ascii', 8, 12),
      format: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      bitDepth: file.readUInt16LE(34),
    }).toEqual({ container: 'WAVE', format: 1, channelCount: 1, bitDepth: 16 });
  });

  it('is shorter than three seconds', () => {
    expect(samples.length / file.readUInt32LE(24)).toBeLessThan(3);
  });

  it('peaks below full scale', () => {
    expect(getPeak(samples)).toBeCloseTo(0.85);
  });

  it('starts and ends at zero', () => {
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });

  it('has no discontinuity that would click', () => {
    expect(getPeak(filterHighPass(samples))).toBeLessThan(1);
  });
});
