import type { ReactElement } from "react";
import { IntroductionFailed } from "@/components/verify/introduction-failed";
import { IntroductionOutcome } from "@/components/verify/introduction-outcome";
import { IntroductionWaiting } from "@/components/verify/introduction-waiting";
import { IntroductionWords } from "@/components/verify/introduction-words";
import { InvitationPage } from "@/components/verify/invitation-page";
import { useIntroduction } from "@/components/verify/useIntroduction";

export default function AddInPersonRoute(): ReactElement {
	const { introduction, restart, reject } = useIntroduction();
	switch (introduction.step) {
		case "closed":
			return <InvitationPage code={null} people={1} onRestart={restart} />;
		case "showing":
			return <InvitationPage {...introduction} onRestart={restart} />;
		case "reaching":
		case "seated":
		case "preparing":
			return (
				<IntroductionWaiting step={introduction.step} onCancel={restart} />
			);
		case "comparing":
			return (
				<IntroductionWords comparison={introduction} onMismatch={reject} />
			);
		case "adding":
			return <IntroductionWaiting step="adding" />;
		case "done":
			return <IntroductionOutcome outcome={introduction} onRestart={restart} />;
		case "failed":
			return <IntroductionFailed {...introduction} onRestart={restart} />;
	}
}
