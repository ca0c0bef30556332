import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from './projectFiles';
import { SOUND_DEFINITIONS } from './sounds/definitions';
import { SAMPLE_RATE, synthesizeSound } from './sounds/synthesis';
import { encodeWav } from './sounds/wav';

const OUTPUT_DIRECTORY = resolveProjectPath('assets/sounds');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [soundId, definition] of Object.entries(SOUND_DEFINITIONS)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${soundId}.wav`);
  writeFileSync(outputPath, encodeWav(synthesizeSound(definition), SAMPLE_RATE));
  console.log(`Wrote ${outputPath}`);
}
