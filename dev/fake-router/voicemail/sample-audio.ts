const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const NOTE_DURATION_SEC = 0.4;
const NOTE_FREQUENCIES = [392, 440, 523, 587, 659, 587, 523, 440];

/** A melody as 16-bit mono PCM. `firstNoteIndex` makes the recordings differ. */
export function createSampleWav(durationSec: number, firstNoteIndex: number): Uint8Array {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE);
  const wav = Buffer.alloc(HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);

  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const timeSec = sampleIndex / SAMPLE_RATE;
    const noteIndex = firstNoteIndex + Math.floor(timeSec / NOTE_DURATION_SEC);
    const frequency = NOTE_FREQUENCIES[noteIndex % NOTE_FREQUENCIES.length] ?? 0;
    const noteTimeSec = timeSec % NOTE_DURATION_SEC;
    const amplitude = 9000 * Math.exp(-8 * noteTimeSec);
    wav.writeInt16LE(
      Math.round(amplitude * Math.sin(2 * Math.PI * frequency * noteTimeSec)),
      HEADER_BYTES + sampleIndex * BYTES_PER_SAMPLE,
    );
  }
  return wav;
}
