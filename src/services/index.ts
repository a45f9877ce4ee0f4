import type { Watchable, Writable } from "@/src/lib/watchable";
import { keepAgeCurrent } from "./age";
import { createBacklog } from "./backlog";
import { keepChatWindows } from "./chat-windows";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { type Find, startFind } from "./find";
import { maintainFindAsks } from "./find/asking";
import { maintainGroups } from "./groups";
import { startIntroductions } from "./introduction";
import type { Introducer } from "./introduction/types";
import { explainDamagedKeys } from "./keys/damage";
import { eraseExpiredKeys } from "./keys/pair";
import { renewDoubtedKeys, renewKeysOnMeeting } from "./keys/renewal";
import { followKnownPhones, type KnownPhones } from "./known-phones";
import { keepLiftedBlocks, type LiftedBlocks } from "./lifted-blocks";
import { deleteClearedChats } from "./messages/clearing";
import { eraseFilesInSteps } from "./messages/erasing";
import { refoldHistory } from "./messages/refolding";
import { resendMessages } from "./messages/resending";
import { retryInSteps } from "./messages/retrying";
import { trackMessageStates } from "./messages/states";
import { maintainMode } from "./mode";
import { maintainMoments } from "./moments";
import { type NearbyPhone, watchNearby } from "./nearby";
import { finishPhoneChanges } from "./new-phone";
import { clearNoticesOfOpenChat } from "./notices";
import { maintainOwnPosts } from "./own-posts";
import { maintainPosts } from "./posts";
import { keepProfile, type ProfileKeeper } from "./profile";
import { followHiddenCards } from "./profile/cards";
import { startResending } from "./resending";
import { locateForSos } from "./sos/locating";
import { maintainOthersSos } from "./sos/others";
import { maintainOwnSos } from "./sos/own";
import { maintainTransfers } from "./transfers/upkeep";
import { shareTrust } from "./trust";
import { inviteWhileVerifying } from "./verify-invitations";
import { deliverAccepts } from "./waves/accepting";
import { maintainWaveInbox } from "./waves/inbox";
import { trackSentWaves } from "./waves/sending";
import { startWifi, type Wifi } from "./wifi";

/** One running phone: what actions and inbound handlers are given. */
export interface Phone extends Core, Introducer {
	nearby: Watchable<readonly NearbyPhone[]>;
	knownPhones: KnownPhones;
	liftedBlocks: LiftedBlocks;
	/** The contact for whom Verify is open. */
	verifying: Writable<string | null>;
	find: Find;
	wifi: Wifi;
	profile: ProfileKeeper;
}

export function startServices(parts: Omit<Core, "backlog">): Phone {
	const core = { ...parts, backlog: createBacklog(parts) };
	maintainMode(core);
	deleteClearedChats(core);
	refoldHistory(core);
	eraseFilesInSteps(core);
	keepDeadline(core, { table: "quota_uses" });
	keepAgeCurrent(core);
	trackMessageStates(core);
	resendMessages(core);
	retryInSteps(core);
	finishPhoneChanges(core);
	keepChatWindows(core);
	clearNoticesOfOpenChat(core);
	eraseExpiredKeys(core);
	explainDamagedKeys(core);
	renewKeysOnMeeting(core);
	renewDoubtedKeys(core);
	shareTrust(core);
	maintainFindAsks(core);
	trackSentWaves(core);
	maintainWaveInbox(core);
	deliverAccepts(core);
	maintainGroups(core);
	maintainTransfers(core);
	maintainPosts(core);
	maintainOwnPosts(core);
	maintainOwnSos(core);
	locateForSos(core);
	maintainOthersSos(core);
	maintainMoments(core);
	startResending(core);
	const nearby = watchNearby(core);
	followHiddenCards(core, nearby);
	return {
		...startIntroductions(core),
		nearby,
		knownPhones: followKnownPhones(core, nearby),
		liftedBlocks: keepLiftedBlocks(core),
		verifying: inviteWhileVerifying(core),
		wifi: startWifi(core, nearby),
		find: startFind(core),
		profile: keepProfile(core),
	};
}
