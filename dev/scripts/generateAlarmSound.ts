// Synthesizes the timer alarm. Run with `npx tsx dev/scripts/generateAlarmSound.ts`.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/timer_alarm.wav';
const SAMPLE_RATE = 16_000;
const PHRASE_SECONDS = 2;
/** iOS replaces a notification sound of 30 seconds or more with the default sound. */
const PHRASE_COUNT = 10;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
const ATTACK_SECONDS = 0.003;

/** C6, E6, G6 and C7. One chord, so that the notification and the in-app alarm can overlap. */
const ARPEGGIO_FREQUENCIES = [1046.5, 1318.5, 1568, 2093];
const NOTES = [0, 0.6].flatMap((arpeggioStart) =>
  ARPEGGIO_FREQUENCIES.map((frequency, index) => ({
    frequency,
    start: arpeggioStart + index * 0.11,
  }))
);

/** The partials of a struck metal bar. `decayRate` is per second. */
const PARTIALS = [
  { ratio: 1, gain: 1, decayRate: 6 },
  { ratio: 2, gain: 0.3, decayRate: 9 },
  { ratio: 2.76, gain: 0.25, decayRate: 16 },
];

function computeSample(time: number): number {
  let sample = 0;
  for (const { frequency, start } of NOTES.filter((note) => note.start <= time)) {
    const elapsed = time - start;
    for (const { ratio, gain, decayRate } of PARTIALS) {
      const envelope = Math.min(elapsed / ATTACK_SECONDS, 1) * Math.exp(-decayRate * elapsed);
      sample += gain * envelope * Math.sin(2 * Math.PI * frequency * ratio * elapsed);
    }
  }
  return sample;
}

/** Returns one phrase as normalized 16-bit PCM. */
function synthesizePhrase(): Buffer {
  const samples = Array.from({ length: SAMPLE_RATE * PHRASE_SECONDS }, (_value, index) =>
    computeSample(index / SAMPLE_RATE)
  );
  const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  return Buffer.from(Int16Array.from(samples, (sample) => sample * gain).buffer);
}

function encodeMonoWav(pcmData: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcmData.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(pcmData.length, 40);
  return Buffer.concat([header, pcmData]);
}

const phrases = Array<Buffer>(PHRASE_COUNT).fill(synthesizePhrase());
writeFileSync(OUTPUT_PATH, encodeMonoWav(Buffer.concat(phrases)));
