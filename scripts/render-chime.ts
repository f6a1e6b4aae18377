/** Synthesizes the timer chime, a rising three-note bell that loops, as 16-bit mono PCM. */
import { writeFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_PATH = path.join(__dirname, "../assets/sounds/chime.wav");
const SAMPLE_RATE_HZ = 16_000;
const DURATION_SEC = 2;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
const ATTACK_SEC = 0.004;

const NOTES = [
  { startSec: 0, frequencyHz: 784 },
  { startSec: 0.18, frequencyHz: 988 },
  { startSec: 0.36, frequencyHz: 1319 },
];
const PARTIALS = [
  { ratio: 1, gain: 1, decayPerSec: 4 },
  { ratio: 2, gain: 0.3, decayPerSec: 7 },
  { ratio: 4.2, gain: 0.08, decayPerSec: 14 },
];

function calculateSample(timeSec: number): number {
  let sample = 0;
  for (const { startSec, frequencyHz } of NOTES.filter((note) => note.startSec <= timeSec)) {
    const elapsedSec = timeSec - startSec;
    for (const { ratio, gain, decayPerSec } of PARTIALS) {
      const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * Math.exp(-decayPerSec * elapsedSec);
      sample += gain * envelope * Math.sin(2 * Math.PI * frequencyHz * ratio * elapsedSec);
    }
  }
  return sample;
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write("data", 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SEC }, (_value, index) =>
  calculateSample(index / SAMPLE_RATE_HZ),
);
const peak = Math.max(...samples.map(Math.abs));
const data = Buffer.from(
  Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE).buffer,
);
writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(data.length), data]));
