import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { useWatch } from "@/hooks/useWatch";
import { closeIntroduction, showInvitation } from "@/src/actions/introduction";
import type { Introduction } from "@/src/api/introduction";

interface IntroductionControls {
	introduction:
		| Introduction
		| { step: "failed"; cause: "mismatch" | "notSaved" };
	restart(): void;
	/** Ends the attempt because the six words differ. */
	reject(): void;
}

/** Keeps a fresh code up while the screen is in view, and ends the attempt when it is left. */
export function useIntroduction(): IntroductionControls {
	const phone = usePhone();
	const introduction = useWatch(phone.introduction);
	const focused = useIsFocused();
	const visible = useScreenVisible();
	const showing = useAction(showInvitation, { inline: true });
	const closing = useAction(closeIntroduction);
	const [rejected, setRejected] = useState(false);

	const show = useEffectEvent(() => void showing.run());
	const needsCode = visible && !rejected && introduction.step === "closed";
	useEffect(() => {
		if (needsCode) show();
	}, [needsCode]);

	const close = useEffectEvent(() => void closing.run());
	useEffect(() => (focused ? () => close() : undefined), [focused]);

	const cause = rejected ? "mismatch" : showing.problem ? "notSaved" : null;
	return {
		introduction: cause ? { step: "failed", cause } : introduction,
		async restart() {
			await showing.run();
			setRejected(false);
		},
		reject() {
			setRejected(true);
			void closing.run();
		},
	};
}
