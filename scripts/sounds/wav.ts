const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes `samples`, each between -1 and 1, as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: number[], sampleRate: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Format: linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28); // Byte rate
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    const byteOffset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), byteOffset);
  });
  return file;
}
