export const SAMPLE_RATE = 22_050;

const PEAK_AMPLITUDE = 0.85;
const FADE_OUT_SECONDS = 0.25;

/** One sine component of a note. */
interface Harmonic {
  frequencyRatio: number;
  amplitude: number;
  /** The time constant of the exponential decay. */
  decaySeconds: number;
}

interface Note {
  startSeconds: number;
  /** 69 is A4 at 440 Hz. */
  midiPitch: number;
  amplitude: number;
}

export interface SoundDefinition {
  durationSeconds: number;
  attackSeconds: number;
  /** Each note starts below its pitch by `depth` (a fraction of it) and rises exponentially. */
  glide?: { depth: number; seconds: number };
  harmonics: Harmonic[];
  notes: Note[];
}

/** Returns mono samples by additive synthesis, normalized and starting and ending at zero. */
export function synthesizeSound(sound: SoundDefinition): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeGain = getRampGain((sound.durationSeconds - seconds) / FADE_OUT_SECONDS);
    return fadeGain * sumValues(sound.notes.map((note) => getNoteSample(sound, note, seconds)));
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function getNoteSample(sound: SoundDefinition, note: Note, seconds: number): number {
  const elapsedSeconds = seconds - note.startSeconds;
  if (elapsedSeconds < 0) return 0;

  const { glide } = sound;
  // The integral of the frequency deficit, depth * exp(-t / seconds), over the elapsed time.
  const glideDelay = glide
    ? glide.depth * glide.seconds * (1 - Math.exp(-elapsedSeconds / glide.seconds))
    : 0;
  const frequency = 440 * 2 ** ((note.midiPitch - 69) / 12);
  const phase = 2 * Math.PI * frequency * (elapsedSeconds - glideDelay);
  const harmonicSamples = sound.harmonics.map(
    ({ frequencyRatio, amplitude, decaySeconds }) =>
      amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase * frequencyRatio),
  );
  const attackGain = getRampGain(elapsedSeconds / sound.attackSeconds);
  return note.amplitude * attackGain * sumValues(harmonicSamples);
}

/** A raised cosine from 0 to 1 as `progress` goes from 0 to 1. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
