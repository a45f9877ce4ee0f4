import type { Watchable } from "@/src/watchable";
import { keepAgeCurrent } from "./age";
import type { Core } from "./core";
import { type Find, startFind } from "./find";
import { tendGroups } from "./groups";
import { type Introducer, startIntroductions } from "./introduction";
import { explainDamagedKeys } from "./keys/damage";
import { eraseExpiredKeys } from "./keys/pair";
import { renewKeysOnMeeting } from "./keys/renewal";
import { trackMessageStates } from "./messages/states";
import { settleMode } from "./mode";
import { tendMoments } from "./moments";
import { type NearbyPhone, watchNearby } from "./nearby";
import { tendPosts } from "./posts";
import { keepProfile, type ProfileKeeper } from "./profile";
import { followHiddenCards } from "./profile/cards";
import { keepRecognitionWindows } from "./recognition";
import { tendOthersSos } from "./sos/others";
import { tendOwnSos } from "./sos/own";
import { tendTransfers } from "./transfers/upkeep";
import { shareTrust } from "./trust";
import { tendWaveInbox } from "./waves/inbox";
import { trackSentWaves } from "./waves/sending";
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
