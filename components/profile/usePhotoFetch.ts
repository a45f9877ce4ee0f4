import { t } from "@lingui/core/macro";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Hourglass from "lucide-react-native/icons/hourglass";
import Radar from "lucide-react-native/icons/radar";
import { useEffect, useEffectEvent, useState } from "react";
import {
	type PhotoStatus,
	undrawableStatus,
} from "@/components/photo/photo-gesture";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import {
	type PhotoOwner,
	requestPhoto,
	withdrawPhotoRequest,
} from "@/src/actions/cards";
import { phoneOfContact } from "@/src/api/people";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { getTransfer } from "@/src/stores/transfers";

const SILENT_AFTER = 10 * SECOND;
const ASK_AGAIN_AFTER = MINUTE;

const STATUSES = {
	fetching: () => ({ title: t`Getting the photo` }),
	unanswered: () => ({
		icon: Hourglass,
		title: t`No answer yet`,
		detail: t`Their phone is in range. Still trying.`,
	}),
	outOfRange: () => ({
		icon: Radar,
		title: t`Out of range`,
		detail: t`The photo will come once their phone can be reached.`,
	}),
	radioOff: () => ({
		icon: BluetoothOff,
		title: t`Bluetooth is needed`,
		detail: t`The photo comes from their phone.`,
	}),
	diskFull: () => ({
		icon: HardDrive,
		title: t`This phone is full`,
		detail: t`Free some space, then try again.`,
		ended: true,
	}),
} satisfies Record<string, () => PhotoStatus>;

interface PhotoFetch {
	file: string | null;
	status?: PhotoStatus;
	onShow(): void;
	onHide(): void;
}

/** Keeps asking for a profile photo from the tap until it is whole or hidden. */
export function usePhotoFetch(owner: PhotoOwner): PhotoFetch {
	const {
		nearby,
		radio,
		platform: { clock },
	} = usePhone();
	const phones = useWatch(nearby);
	const { bluetooth } = useWatch(radio);
	const request = useAction(requestPhoto, { inline: true });
	const withdrawal = useAction(withdrawPhotoRequest, { inline: true });
	const [wanted, setWanted] = useState(false);
	const [transferId, setTransferId] = useState("");
	const [silentAt, setSilentAt] = useState<string | null>(null);
	const [round, setRound] = useState(0);
	const transfer = useQuery(getTransfer, transferId);

	const isContact = "contactId" in owner;
	const link = isContact
		? phoneOfContact(phones, owner.contactId)?.link
		: owner.link;
	const file = transfer?.status === "done" ? transfer.id : null;
	const progress = transfer
		? transfer.bytesTransferred / transfer.sizeBytes
		: 0;
	const waiting = wanted && !file && !transfer?.failure;
	const activityKey = `${link}/${progress}`;

	const ask = useEffectEvent(async () => {
		const outcome = await request.run(owner);
		if (outcome.ok && outcome.value) setTransferId(outcome.value);
	});
	useEffect(() => {
		if (wanted) void ask();
	}, [wanted, link, round]);
	const copyEnded = wanted && transferId !== "" && transfer === null;
	useEffect(() => {
		if (copyEnded) void ask();
	}, [copyEnded]);

	useEffect(() => {
		if (waiting)
			return clock.after(SILENT_AFTER, () => setSilentAt(activityKey));
	}, [clock, waiting, activityKey]);
	useEffect(() => {
		if (waiting) return clock.after(ASK_AGAIN_AFTER, () => setRound(round + 1));
	}, [clock, waiting, activityKey, round]);

	function status(): PhotoStatus | undefined {
		if (request.problem)
			return { ...undrawableStatus(), detail: request.problem };
		if (transfer?.failure)
			return transfer.failure === "diskFull"
				? STATUSES.diskFull()
				: undrawableStatus();
		// No status until it is known whether the photo is already on this phone.
		if (transfer === undefined || (request.busy && !transfer)) return undefined;
		const held = progress > 0 ? progress : undefined;
		if (bluetooth !== "on") return { ...STATUSES.radioOff(), progress: held };
		const reachable = link || (isContact && phones.length > 0);
		if (reachable && silentAt !== activityKey)
			return { ...STATUSES.fetching(), progress };
		return {
			...(link ? STATUSES.unanswered() : STATUSES.outOfRange()),
			progress: held,
		};
	}

	return {
		file,
		status: wanted ? status() : undefined,
		onShow: () => setWanted(true),
		onHide() {
			setWanted(false);
			setSilentAt(null);
			if (!file) void withdrawal.run(owner);
		},
	};
}
