import { t } from "@lingui/core/macro";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const WRONG_CODES = {
	notOurs: () =>
		t`That isn't a Nearby Chat code, or their app needs an update.`,
	ownCode: () => t`That's your own code. Scan the one on their phone.`,
	verifyCode: () =>
		t`That code is from their Verify screen. Ask them to open Contacts, then Add in person.`,
	blocked: () =>
		t`You blocked this person. To add them, unblock them under Me first.`,
};

export type WrongCode = keyof typeof WRONG_CODES;

export function WrongCodeStrip({ kind }: { kind: WrongCode }): ReactElement {
	useAnnouncement(WRONG_CODES[kind]());
	return (
		<NoticeStrip
			tone="caution"
			icon={TriangleAlert}
			text={WRONG_CODES[kind]()}
		/>
	);
}
