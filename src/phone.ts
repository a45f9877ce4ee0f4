import { createKeyring } from "@/src/services/keys/keyring";
import type { Device } from "./device/types";
import { admit } from "./inbound/admission";
import { openUnknownMessages } from "./inbound/unknown-messages";
import { createEmitter, createWritable } from "./lib/watchable";
import { startMesh } from "./mesh";
import { channelOf } from "./protocol/channels";
import type { Crypto } from "./protocol/crypto";
import { NORMAL_MODE_AGE } from "./rules/age";
import { type Phone, startServices } from "./services";
import { createAppLock } from "./services/app-lock";
import { createHooks } from "./services/hooks";
import { meOn } from "./services/identity";
import { watchListing } from "./services/listing";
import { listLatelyUnblocked } from "./stores/blocks";
import type { IdentityRow } from "./stores/identity";
import { openLifetime } from "./stores/lifetime";
import type { SettingsStore } from "./stores/settings";
import type { Storage } from "./stores/transaction";
import { createLiveView } from "./stores/view";

export interface PhoneParts extends Device {
	storage: Storage;
	settings: SettingsStore;
	crypto: Crypto;
}

export interface RunningPhone {
	phone: Phone;
	stop(): void;
}

export async function startPhone(
	parts: PhoneParts,
	identity: IdentityRow,
	seed: Uint8Array,
): Promise<RunningPhone> {
	const { platform, transport, storage, settings, crypto } = parts;
	const { clock } = platform;
	const me = createWritable(meOn(clock.today(), identity));
	if (me.get().age < NORMAL_MODE_AGE && settings.get().mode === "normal")
		await settings.update({ mode: "protected" });

	const lifetime = await openLifetime(storage, clock);
	const keyring = createKeyring({ settings, lifetime }, crypto, seed);
	await storage.transact((tx) => keyring.refresh(tx));

	const stopping = createEmitter();
	const appLock = createAppLock({ platform, settings, onStop: stopping.on });
	const signing = crypto.signingKeys(seed);
	const sealing = crypto.sealingKeys(seed);
	const publicCard = createWritable<Uint8Array>(new Uint8Array());
	const hooks = createHooks();
	// The mesh may call back before the services that answer it are up.
	const starting: Promise<Phone> = startMesh({
		transport,
		storage,
		clock,
		lifetime,
		crypto,
		foreground: platform.foreground,
		identity: { signing, sealing },
		keys: keyring.live,
		card: watchListing(settings, publicCard, stopping.on),
		receive: async (tx, arrival) => admit(await starting, tx, arrival),
		progress: async (tx, ref, progress) =>
			(await starting).hooks.progress.run(tx, ref, progress),
		mayRefuse: async (db) =>
			(await listLatelyUnblocked(db)).map(({ id }) => channelOf("contact", id)),
	}).then((mesh) => {
		stopping.on(mesh.stop);
		const view = createLiveView(storage);
		return startServices({
			...parts,
			platform: appLock.platform,
			appLock,
			view,
			lifetime,
			mesh,
			keyring,
			signing,
			sealing,
			me,
			publicCard,
			hooks,
			onScreen: createWritable<string | null>(null),
			onStop: stopping.on,
		});
	});
	const phone = await starting;
	openUnknownMessages(phone);
	return { phone, stop: stopping.emit };
}
