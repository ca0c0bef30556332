/** Each id names assets/sounds/<id>.wav and must be a valid Android resource name. */
export const BUNDLED_SOUND_IDS = ['chime', 'marimba', 'harp', 'droplet', 'beacon'] as const;

/** 'default' is the notification sound of the operating system, which has no file in the app. */
const SOUND_IDS = ['default', ...BUNDLED_SOUND_IDS] as const;

export type BundledSoundId = (typeof BUNDLED_SOUND_IDS)[number];
export type SoundId = (typeof SOUND_IDS)[number];

/** Returns 'default' for an unknown `id`, such as one synced from a newer app version. */
export function resolveSoundId(id: string): SoundId {
  return SOUND_IDS.find((soundId) => soundId === id) ?? 'default';
}
