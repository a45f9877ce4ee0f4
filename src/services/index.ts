import type { Watchable } from "@/src/watchable";
import { keepAgeCurrent } from "./age";
import type { Core } from "./core";
import { explainDamagedKeys } from "./damaged-keys";
import { type Find, startFind } from "./find";
import { tendGroups } from "./groups";
import { type Introducer, startIntroductions } from "./introduction";
import { renewKeysOnMeeting } from "./key-renewal";
import { trackMessageStates } from "./messaging";
import { settleMode } from "./mode";
import { tendMoments } from "./moments";
import { type NearbyPhone, watchNearby } from "./nearby";
import { eraseExpiredKeys } from "./pair-keys";
import { tendPosts } from "./posts";
import { keepProfile, type ProfileKeeper } from "./profile";
import { followHiddenCards } from "./profile/cards";
import { keepRecognitionWindows } from "./recognition";
import { tendOthersSos } from "./sos/others";
import { tendOwnSos } from "./sos/own";
import { tendTransfers } from "./transfers/upkeep";
import { shareTrust } from "./trust";
import { tendWaveInbox } from "./wave-inbox";
import { trackSentWaves } from "./waving";
import { startWifi, type Wifi } from "./wifi";

/** One running phone: what actions, inbound handlers and screens are given. */
export interface Phone extends Core, Introducer {
	nearby: Watchable<readonly NearbyPhone[]>;
	find: Find;
	wifi: Wifi;
	profile: ProfileKeeper;
}

export function startServices(core: Core): Phone {
	core.storage.background("mode", (tx) => settleMode(core, tx));
	keepAgeCurrent(core);
	trackMessageStates(core);
	keepRecognitionWindows(core);
	eraseExpiredKeys(core);
	explainDamagedKeys(core);
	renewKeysOnMeeting(core);
	shareTrust(core);
	trackSentWaves(core);
	tendWaveInbox(core);
	tendGroups(core);
	tendTransfers(core);
	tendPosts(core);
	tendOwnSos(core);
	tendOthersSos(core);
	tendMoments(core);
	const nearby = watchNearby(core);
	followHiddenCards(core, nearby);
	return {
		...core,
		nearby,
		wifi: startWifi(core, nearby),
		find: startFind(core),
		profile: keepProfile(core),
		introduction: startIntroductions(core),
	};
}
