import type { ReactElement } from "react";
import {
	IntroductionDone,
	IntroductionFailed,
	IntroductionWords,
} from "@/components/verify/introduction-pages";
import { InvitationPage } from "@/components/verify/invitation-page";
import { useIntroduction } from "@/components/verify/useIntroduction";

export default function AddInPersonRoute(): ReactElement {
	const { introduction, restart, reject } = useIntroduction();
	switch (introduction.step) {
		case "closed":
			return <InvitationPage code={null} />;
		case "showing":
			return <InvitationPage code={introduction.code} />;
		case "comparing":
			return (
				<IntroductionWords
					comparison={introduction}
					onMismatch={reject}
					onCancel={restart}
				/>
			);
		case "failed":
			return (
				<IntroductionFailed cause={introduction.cause} onRestart={restart} />
			);
		case "done":
			return <IntroductionDone contactId={introduction.contactId} />;
	}
}
