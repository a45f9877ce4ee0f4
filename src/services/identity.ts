import { parseDate } from "@internationalized/date";
import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import type { Platform } from "@/src/platform/types";
import { type Crypto, KEY_BYTES } from "@/src/protocol/crypto";
import { ageOn, MINIMUM_AGE, NORMAL_MODE_AGE } from "@/src/rules/age";
import { avatarFrom } from "@/src/rules/avatar";
import { requireNickname } from "@/src/rules/nickname";
import { type IdentityRow, insertIdentity } from "@/src/stores/identity";
import { publishAvatar } from "@/src/stores/profile";
import type { Settings, SettingsStore } from "@/src/stores/settings";
import type { Storage } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

const SEED_KEY = "identity-seed";
const SEED_FORM = /^[0-9a-f]{64}$/;

export interface Me {
	id: string;
	nickname: string;
	avatar: number;
	age: number;
	/** True if the phone's date has gone back. The age is not lowered by that. */
	dateLooksWrong: boolean;
}

export interface SetUpAnswers
	extends Pick<Settings, "mode" | "listed" | "sociable"> {
	/** YYYY-MM-DD. */
	birthDate: string;
	nickname: string;
	/** A random one if left out. */
	avatar?: number;
}

export function meOn(
	today: string,
	{ id, nickname, avatar, birthDate, highestAge, setUpDate }: IdentityRow,
): Me {
	const age = ageOn(birthDate, today);
	// Flying west can take the date back by a day.
	const daysBeforeSetUp = parseDate(setUpDate).compare(parseDate(today));
	return {
		id,
		nickname,
		avatar,
		age: Math.max(age, highestAge),
		dateLooksWrong: age < highestAge || daysBeforeSetUp > 1,
	};
}

export async function createIdentity(
	{
		platform,
		crypto,
		settings,
		storage,
	}: {
		platform: Platform;
		crypto: Crypto;
		settings: SettingsStore;
		storage: Storage;
	},
	answers: SetUpAnswers,
): Promise<void> {
	const { birthDate } = answers;
	const setUpDate = platform.clock.today();
	const highestAge = ageOn(birthDate, setUpDate);
	if (!(highestAge >= MINIMUM_AGE))
		throw new Refusal("tooYoung", { age: MINIMUM_AGE });
	const nickname = requireNickname(answers.nickname);
	const normal = answers.mode === "normal" && highestAge >= NORMAL_MODE_AGE;
	const mode = normal ? "normal" : "protected";
	const seed = crypto.random(KEY_BYTES);
	const id = bytesToHex(crypto.signingKeys(seed).publicKey);
	// Not from the key: a public avatar must not give the key away.
	const avatar = answers.avatar ?? avatarFrom(crypto.random(4));

	await platform.secrets.set(SEED_KEY, bytesToHex(seed));
	await settings.update({
		mode,
		modeSetByAge: highestAge < NORMAL_MODE_AGE,
		listed: normal && answers.listed,
		sociable: normal && answers.sociable,
	});
	// Last, as this row is what makes the phone count as set up.
	await storage.transact(async (tx) => {
		if (settings.get().sociable) await publishAvatar(tx);
		await insertIdentity(tx, {
			id,
			nickname,
			avatar,
			birthDate,
			highestAge,
			setUpDate,
			settledMode: mode,
		});
	});
}

/** Null when the secure store does not hold this identity's secret. */
export async function loadSeed(
	platform: Platform,
	crypto: Crypto,
	id: string,
): Promise<Uint8Array | null> {
	const stored = await platform.secrets.get(SEED_KEY);
	if (!stored || !SEED_FORM.test(stored)) return null;
	const seed = hexToBytes(stored);
	return bytesToHex(crypto.signingKeys(seed).publicKey) === id ? seed : null;
}

export async function hasSeed(platform: Platform): Promise<boolean> {
	return (await platform.secrets.get(SEED_KEY)) !== null;
}

export function eraseSeed(platform: Platform): Promise<void> {
	return platform.secrets.remove(SEED_KEY);
}
