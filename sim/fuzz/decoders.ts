import assert from "node:assert/strict";
import { encode } from "cborg";
import { valuesOn } from "@/sim/inspection";
import { LOSSY_16_BY_12 } from "@/sim/picked-files";
import { verificationCode } from "@/src/actions/verification";
import { HANDLERS } from "@/src/inbound/handlers";
import { attachmentDetail } from "@/src/protocol/payloads/attachments";
import { decodeCard } from "@/src/protocol/payloads/profile";
import { decodePoint, encodePoint } from "@/src/protocol/point";
import { quoteRecord } from "@/src/protocol/quote";
import {
	readPersonalCode,
	writePersonalCode,
} from "@/src/protocol/verification";
import { CHALLENGE_BYTES } from "@/src/protocol/wire/hello";
import { decodeMessage, encodeMessage } from "@/src/protocol/wire/messages";
import { safeFileName } from "@/src/rules/attachments";
import {
	birthDateAsTyped,
	dateInWords,
	explainBirthDate,
	readBirthDate,
} from "@/src/rules/birth-date";
import { readNickname } from "@/src/rules/nickname";
import {
	barePicture,
	isBarePicture,
	PHOTO_AREA_LIMIT,
} from "@/src/rules/picture";
import { decodeLinkControl } from "@/src/transport/bluetooth/link-control";
import { decodeFrame, encodeFrame } from "@/src/transport/framing/frames";
import { createInventor } from "./fields";
import { hostileText, mutateBytes, mutateRecord, mutateText } from "./mutation";
import type { Round, Targets } from "./types";

const LOCALES = ["en-GB", "en-US", "ja-JP", "ar-SA", "fa-IR", "th-TH", "hu-HU"];
const DATES = [
	"12052009",
	"12/05/2009",
	"2009-05-12",
	"29 Feb 2008",
	"1.1.90",
	"平成21年5月12日",
	"١٢/٠٥/٢٠٠٩",
];

/** Decoders that keep no state. What one accepts must mean the same once it is written again. */
export function decoderTargets(
	{ user, friend, random }: Round,
	linkMessage: () => Uint8Array,
): Targets {
	const { pick, between } = random;
	const { crypto, platform, introduction } = user.phone;
	const shown = introduction.get();
	const codes = [
		verificationCode(friend.phone),
		shown.step === "showing" ? shown.code : "",
	];
	const card = friend.phone.publicCard.get();
	const details = valuesOn<Uint8Array>(
		user,
		"SELECT detail FROM messages JOIN attachments USING (id)",
	);
	const point = encodePoint({ lat: -90, lon: 179.5, accuracy: 12 });
	const quote = quoteRecord.encode({
		position: 9,
		tag: random.bytes(8),
		ownMessage: true,
		type: 0,
		text: "Gate",
	});
	const { invent } = createInventor(random, crypto);
	const records = HANDLERS.map(({ type }) => ({
		type,
		body: encode(Object.values(invent(type.shape))),
	}));
	const mutant = (bytes: Uint8Array): Uint8Array =>
		pick([mutateBytes, mutateRecord])(random, bytes);

	function roundTrip<Value>(
		bytes: Uint8Array,
		read: (bytes: Uint8Array) => Value | null,
		write: (value: Value) => Uint8Array,
	): boolean {
		const value = read(bytes);
		if (value) assert.deepEqual(read(write(value)), value);
		return value !== null;
	}

	return {
		frame() {
			const frame = decodeFrame(
				mutateBytes(random, random.bytes(between(0, 20))),
			);
			if (frame) assert.deepEqual(decodeFrame(encodeFrame(frame)), frame);
			return frame !== null;
		},
		"Bluetooth linkControl": () =>
			decodeLinkControl(
				mutateBytes(
					random,
					random.bytes(between(0, 11)).map((byte) => byte % 5),
				),
			) !== null,
		"link message": () =>
			roundTrip(
				mutateBytes(random, linkMessage()),
				decodeMessage,
				encodeMessage,
			),
		quote: () =>
			roundTrip(mutant(quote), quoteRecord.decode, quoteRecord.encode),
		hello() {
			const hello = encodeMessage({
				type: "hello",
				versions: { oldest: between(0, 4), newest: between(0, 4) },
				challenge: random.bytes(CHALLENGE_BYTES),
			});
			return roundTrip(
				mutateBytes(random, hello),
				decodeMessage,
				encodeMessage,
			);
		},
		record() {
			const { type, body } = pick(records);
			return type.decode(mutant(body)) !== null;
		},
		point: () => roundTrip(mutant(point), decodePoint, encodePoint),
		card: () => decodeCard(mutant(card)) !== null,
		"file detail": () =>
			attachmentDetail.decode(mutant(pick(details))) !== null,
		picture() {
			const file = LOSSY_16_BY_12.slice();
			// The same chunk, named and marked as lossless.
			if (between(0, 1)) file.set([0x4c, ...file.subarray(16, 20), 0x2f], 15);
			const bare = barePicture(mutateBytes(random, file));
			if (bare && bare.width * bare.height <= PHOTO_AREA_LIMIT)
				assert(isBarePicture(bare.bytes, Math.max(bare.width, bare.height)));
			return bare !== null;
		},
		"QR code"() {
			const text = between(0, 3)
				? mutateText(random, pick(codes))
				: pick(codes) + "A".repeat(between(1, 160));
			const code = readPersonalCode(crypto, text);
			if (code)
				assert.deepEqual(
					readPersonalCode(crypto, writePersonalCode(crypto, code)),
					code,
				);
			return code !== null;
		},
		"birth date"() {
			const [locale, today] = [pick(LOCALES), platform.clock.today()];
			const reading = readBirthDate(
				mutateText(random, pick(DATES)),
				locale,
				today,
			);
			assert(
				reading.ok
					? dateInWords(reading.date, locale)
					: explainBirthDate(reading.reason, locale, today),
			);
			if (reading.ok)
				assert.deepEqual(
					readBirthDate(birthDateAsTyped(reading.date, locale), locale, today),
					reading,
				);
			return reading.ok;
		},
		nickname() {
			const reading = readNickname(hostileText(random).slice(0, 100));
			// A group's owner passes names on, and each member cleans them again.
			if (reading.ok) assert.deepEqual(readNickname(reading.nickname), reading);
			return reading.ok;
		},
		"file name"() {
			const name = safeFileName(hostileText(random).slice(0, 255));
			assert.doesNotMatch(name, /^$|^\.|[/\\\p{Cc}\u202e]/u);
			return true;
		},
	};
}
