import type { Install, InstallStage } from "@/src/install";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { exposePhone, type PhoneApi } from "./phone";
import { exposePlatform, type PlatformApi } from "./platform";

/** All that screens get of the install. */
export interface InstallApi
	extends Pick<
		Install,
		"setUp" | "retry" | "erase" | "selfCheck" | "language"
	> {
	platform: PlatformApi;
	stage: Watchable<InstallStage<PhoneApi>>;
}

function exposeStage(stage: InstallStage): InstallStage<PhoneApi> {
	return stage.kind === "ready"
		? { kind: "ready", phone: exposePhone(stage.phone) }
		: stage;
}

export function exposeInstall(install: Install): InstallApi {
	const { setUp, retry, erase, selfCheck, language, platform } = install;
	const stage = createWritable(exposeStage(install.stage.get()));
	install.stage.watch((next) => stage.set(exposeStage(next)));
	return {
		setUp,
		retry,
		erase,
		selfCheck,
		language,
		stage,
		platform: exposePlatform(platform),
	};
}
