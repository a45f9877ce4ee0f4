import { openSettings } from "expo-linking";
import { logFor } from "@/src/lib/logger";
import { createWritable } from "@/src/lib/watchable";
import {
	everyPermission,
	PERMISSION_NAMES,
} from "@/src/platform/permission-names";
import type {
	PermissionName,
	PermissionStatus,
	Permissions,
	TextStore,
} from "@/src/platform/types";
import { onReturn } from "./foreground";
import { systemPrompts } from "./prompts";

const log = logFor("permissions");

export interface PhonePermissions extends Permissions {
	/** Resolves once `status` holds the system's answers. */
	loaded: Promise<unknown>;
}

export function createPermissions(settings: TextStore): PhonePermissions {
	const prompts = systemPrompts();
	const status = createWritable(everyPermission("unasked"));
	const askedKey = (name: PermissionName): string => `asked.${name}`;

	async function refresh(name: PermissionName): Promise<PermissionStatus> {
		try {
			const asked = (await settings.get(askedKey(name))) !== null;
			const now = await prompts[name].read(asked);
			if (now !== status.get()[name])
				status.set({ ...status.get(), [name]: now });
		} catch (error) {
			log.failure(`read ${name}`, error);
		}
		return status.get()[name];
	}

	const refreshAll = (): Promise<unknown> =>
		Promise.all(PERMISSION_NAMES.map(refresh));
	onReturn(refreshAll);

	return {
		status,
		loaded: refreshAll(),
		openSettings,
		async request(name) {
			if ((await refresh(name)) === "granted") return "granted";
			if ((await prompts[name].ask()) !== false)
				await settings.set(askedKey(name), "yes");
			// One answer can settle two: up to Android 11, Bluetooth's is the location permission.
			await refreshAll();
			return status.get()[name];
		},
	};
}
