import type { Watchable } from "@/src/lib/watchable";
import type { Mismatch } from "@/src/mesh/types";
import type { OwnProfile } from "@/src/rules/profile";
import type { Phone } from "@/src/services";
import type { LockState } from "@/src/services/app-lock";
import type { Me } from "@/src/services/identity";
import type { Settings } from "@/src/stores/settings";
import type { LiveView, Query, QueryArgument } from "@/src/stores/view";
import type { RadioState } from "@/src/transport/types";
import type { Tracking } from "./find";
import type { Introduction } from "./introduction";
import type { WifiState } from "./media";
import type { NearbyPhone } from "./people";
import { exposePlatform, type PlatformApi } from "./platform";

/** A function from src/actions/ or src/api/. */
export type Action<Args extends unknown[], Result> = (
	phone: Phone,
	...args: Args
) => Result;

/** All that screens get of a running phone: actions, queries and watched values, but no key or storage. */
export interface PhoneApi {
	call<Args extends unknown[], Result>(
		action: Action<Args, Result>,
		...args: Args
	): Result;
	/** Runs a query once. `view` keeps one up to date. */
	read<Args extends (QueryArgument | undefined)[], Result>(
		query: Query<Args, Result>,
		...args: Args
	): Promise<Result>;
	view: LiveView;
	platform: PlatformApi;
	lifetime: { now(): number };
	me: Watchable<Me>;
	settings: Watchable<Settings>;
	lock: Watchable<LockState>;
	radio: Watchable<RadioState>;
	nearby: Watchable<readonly NearbyPhone[]>;
	mismatches: Watchable<readonly Mismatch[]>;
	discoveryId: Watchable<Uint8Array>;
	publicCard: Watchable<Uint8Array>;
	ownProfile: Watchable<OwnProfile | null>;
	introduction: Watchable<Introduction>;
	tracking: Watchable<ReadonlyMap<string, Tracking>>;
	testRing: Watchable<boolean>;
	wifiStates: Watchable<ReadonlyMap<string, WifiState>>;
}

function readOnly<Value>({ get, watch }: Watchable<Value>): Watchable<Value> {
	return { get, watch };
}

export function exposePhone(phone: Phone): PhoneApi {
	return {
		call: (action, ...args) => action(phone, ...args),
		read: (query, ...args) =>
			phone.storage.transact(({ all, get }) => query({ all, get }, ...args)),
		view: phone.view,
		platform: exposePlatform(phone.platform),
		lifetime: { now: phone.lifetime.now },
		me: readOnly(phone.me),
		settings: readOnly(phone.settings),
		lock: readOnly(phone.appLock.state),
		radio: readOnly(phone.transport.state()),
		nearby: readOnly(phone.nearby),
		mismatches: readOnly(phone.mesh.mismatches),
		discoveryId: readOnly(phone.mesh.discoveryId),
		publicCard: readOnly(phone.publicCard),
		ownProfile: readOnly(phone.profile.own),
		introduction: readOnly(phone.introduction),
		tracking: readOnly(phone.find.seeking.tracking),
		testRing: readOnly(phone.find.alerts.testing),
		wifiStates: readOnly(phone.wifi.states),
	};
}
