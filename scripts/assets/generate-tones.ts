// Writes assets/tones/*.wav. Usage: npx tsx scripts/assets/generate-tones.ts
import { writeFileSync } from 'node:fs';

import type { Tone } from '@/services/types';

const SAMPLE_RATE_HZ = 22_050;
const FADE_S = 0.005;
const HEADER_BYTES = 44;

/** A frequency of 0 is a rest. */
type Note = [frequencyHz: number, durationS: number];

// Phone speakers are weak below about 600 Hz, and age-related hearing loss starts near 2 kHz. The
// tones also differ in rhythm, so that no one has to tell them apart by pitch.
const TONES: Record<Tone, { amplitude: number; notes: Note[] }> = {
    countdown: { amplitude: 0.7, notes: [[784, 0.12]] },
    start: { amplitude: 0.9, notes: [[1568, 0.4]] },
    repetition: { amplitude: 0.6, notes: [[1175, 0.06]] },
    end: {
        amplitude: 0.98,
        notes: [
            [1047, 0.25],
            [1319, 0.25],
            [1568, 1.3],
        ],
    },
    abort: {
        amplitude: 0.98,
        notes: [
            [932, 0.2],
            [0, 0.08],
            [784, 0.2],
            [0, 0.08],
            [622, 0.5],
        ],
    },
};

/** A sine wave, faded in and out to avoid clicks. */
function synthesizeNote([frequencyHz, durationS]: Note): number[] {
    return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
        const timeS = index / SAMPLE_RATE_HZ;
        const envelope = Math.min(1, timeS / FADE_S, (durationS - timeS) / FADE_S);
        return envelope * Math.sin(2 * Math.PI * frequencyHz * timeS);
    });
}

/** Encodes samples in [-1, 1] as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
    const wav = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
    wav.write('RIFF', 0);
    wav.writeUInt32LE(wav.length - 8, 4);
    wav.write('WAVEfmt ', 8);
    wav.writeUInt32LE(16, 16); // Length of the format chunk
    wav.writeUInt16LE(1, 20); // PCM
    wav.writeUInt16LE(1, 22); // Channel count
    wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
    wav.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
    wav.writeUInt16LE(2, 32); // Bytes per sample
    wav.writeUInt16LE(16, 34); // Bits per sample
    wav.write('data', 36);
    wav.writeUInt32LE(2 * samples.length, 40);
    samples.forEach((sample, index) =>
        wav.writeInt16LE(Math.round(sample * 32_767), HEADER_BYTES + 2 * index),
    );
    return wav;
}

for (const [name, { amplitude, notes }] of Object.entries(TONES)) {
    const samples = notes.flatMap(synthesizeNote).map((sample) => amplitude * sample);
    writeFileSync(`assets/tones/${name}.wav`, encodeWav(samples));
}
