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
		| { step: "failed"; cause: "mismatch" | "noCode"; problem?: string };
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
	// An ending that stays on screen after the engine has closed the introduction.
	const [ending, setEnding] = useState<IntroductionControls["introduction"]>();

	const show = useEffectEvent(() => void showing.run());
	const needsCode = visible && !ending && introduction.step === "closed";
	useEffect(() => {
		if (needsCode) show();
	}, [needsCode]);

	const leave = useEffectEvent(() => {
		if (introduction.step === "done") setEnding(introduction);
		void closing.run();
	});
	useEffect(() => (focused ? () => leave() : undefined), [focused]);

	const { problem } = showing;
	return {
		introduction: problem
			? { step: "failed", cause: "noCode", problem }
			: (ending ?? introduction),
		async restart() {
			await showing.run();
			setEnding(undefined);
		},
		reject() {
			setEnding({ step: "failed", cause: "mismatch" });
			void closing.run();
		},
	};
}
