// Writes assets/sounds/ring.wav.
import { writeFileSync } from "node:fs";

const RATE = 16_000;
/** iOS plays no notification sound longer than 30 s. */
const SECONDS = 20;
/** One second, in hertz; 0 is a rest. Small speakers and ears are both best near 2–3 kHz. */
const NOTES = [1568, 2093, 2637, 3136, 2637, 3136, 0, 0];
const NOTE_SAMPLES = RATE / NOTES.length;
const FADE_SAMPLES = 60;

function sample(index: number): number {
	const hertz = NOTES[Math.floor(index / NOTE_SAMPLES) % NOTES.length] ?? 0;
	const within = index % NOTE_SAMPLES;
	const edge = Math.min(within, NOTE_SAMPLES - within);
	const phase = (2 * Math.PI * hertz * within) / RATE;
	// The octave below carries through cloth; saturation adds loudness.
	const tone = Math.tanh(2 * Math.sin(phase) + 0.8 * Math.sin(phase / 2));
	return tone * Math.min(1, edge / FADE_SAMPLES) * 32_767;
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) =>
	sample(index),
);
const words = (...values: number[]): Buffer =>
	Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values: number[]): Buffer =>
	Buffer.from(Uint16Array.from(values).buffer);

writeFileSync(
	"assets/sounds/ring.wav",
	Buffer.concat([
		Buffer.from("RIFF"),
		words(36 + samples.byteLength),
		Buffer.from("WAVEfmt "),
		words(16),
		halves(1, 1), // linear PCM, mono
		words(RATE, RATE * 2),
		halves(2, 16), // bytes and bits a sample
		Buffer.from("data"),
		words(samples.byteLength),
		Buffer.from(samples.buffer),
	]),
);
