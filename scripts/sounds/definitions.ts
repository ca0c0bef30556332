import type { BundledSoundId } from '@Domain/sound';

import type { SoundDefinition } from './synthesis';

export const SOUND_DEFINITIONS: Record<BundledSoundId, SoundDefinition> = {
  // Two bells a major third apart, with the inharmonic spectrum of a metal bar.
  chime: {
    durationSeconds: 2.2,
    attackSeconds: 0.004,
    harmonics: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.5 },
      { frequencyRatio: 1.003, amplitude: 0.3, decaySeconds: 0.6 },
      { frequencyRatio: 2.76, amplitude: 0.2, decaySeconds: 0.2 },
      { frequencyRatio: 5.4, amplitude: 0.05, decaySeconds: 0.07 },
    ],
    notes: [
      { startSeconds: 0, midiPitch: 88, amplitude: 0.9 },
      { startSeconds: 0.34, midiPitch: 84, amplitude: 1 },
    ],
  },
  // A four-note figure in G major. Marimba bars are tuned to the 4th and 10th harmonics.
  marimba: {
    durationSeconds: 1.4,
    attackSeconds: 0.003,
    harmonics: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.17 },
      { frequencyRatio: 4, amplitude: 0.3, decaySeconds: 0.045 },
      { frequencyRatio: 10, amplitude: 0.05, decaySeconds: 0.012 },
    ],
    notes: [
      { startSeconds: 0, midiPitch: 74, amplitude: 0.9 },
      { startSeconds: 0.15, midiPitch: 71, amplitude: 0.75 },
      { startSeconds: 0.3, midiPitch: 74, amplitude: 0.8 },
      { startSeconds: 0.52, midiPitch: 79, amplitude: 1 },
    ],
  },
  // A rising F major ninth arpeggio on plucked strings.
  harp: {
    durationSeconds: 2.2,
    attackSeconds: 0.006,
    harmonics: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.5 },
      { frequencyRatio: 2, amplitude: 0.4, decaySeconds: 0.28 },
      { frequencyRatio: 3, amplitude: 0.18, decaySeconds: 0.16 },
      { frequencyRatio: 4, amplitude: 0.07, decaySeconds: 0.09 },
    ],
    notes: [65, 69, 72, 76, 79, 84].map((midiPitch, index) => ({
      startSeconds: index * 0.085,
      midiPitch,
      amplitude: 0.7 + index * 0.06,
    })),
  },
  // Three short tones with the rising pitch of a water drop, and a quiet echo of the last.
  droplet: {
    durationSeconds: 1.1,
    attackSeconds: 0.004,
    glide: { depth: 0.5, seconds: 0.025 },
    harmonics: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.075 },
      { frequencyRatio: 2, amplitude: 0.08, decaySeconds: 0.03 },
    ],
    notes: [
      { startSeconds: 0, midiPitch: 86, amplitude: 1 },
      { startSeconds: 0.22, midiPitch: 81, amplitude: 0.85 },
      { startSeconds: 0.38, midiPitch: 90, amplitude: 0.9 },
      { startSeconds: 0.62, midiPitch: 90, amplitude: 0.2 },
    ],
  },
  // Three soft pulses of an open fifth.
  beacon: {
    durationSeconds: 2.1,
    attackSeconds: 0.05,
    harmonics: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.2 },
      { frequencyRatio: 1.5, amplitude: 0.6, decaySeconds: 0.2 },
      { frequencyRatio: 2, amplitude: 0.15, decaySeconds: 0.12 },
    ],
    notes: [0, 0.55, 1.1].map((startSeconds) => ({ startSeconds, midiPitch: 76, amplitude: 1 })),
  },
};
