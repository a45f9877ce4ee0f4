import { attachmentHandlers } from "./attachments";
import { findHandlers } from "./find";
import { groupInvitationHandlers } from "./group-invitations";
import { groupHandlers } from "./groups";
import type { PayloadHandler } from "./handler";
import { introductionHandlers } from "./introduction";
import { keyRenewalHandlers } from "./key-renewal";
import { messageHandlers } from "./messages";
import { momentHandlers } from "./moments";
import { postHandlers } from "./posts";
import { profileHandlers } from "./profile";
import { sosHandlers } from "./sos";
import { trustHandlers } from "./trust";
import { waveHandlers } from "./waves";
import { wifiHandlers } from "./wifi";

export const HANDLERS: readonly PayloadHandler[] = [
	...messageHandlers,
	...attachmentHandlers,
	...wifiHandlers,
	...waveHandlers,
	...introductionHandlers,
	...trustHandlers,
	...findHandlers,
	...keyRenewalHandlers,
	...groupInvitationHandlers,
	...groupHandlers,
	...profileHandlers,
	...postHandlers,
	...sosHandlers,
	...momentHandlers,
];
