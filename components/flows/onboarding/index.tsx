import { type ReactElement, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { CheckScreen } from "@/components/self-check/check-screen";
import { useInstall } from "@/hooks/useInstall";
import { useTask } from "@/hooks/useTask";
import { FlowContext } from "../page";
import { BirthDatePage, ReadBackPage, TooYoungPage } from "./birth-date-pages";
import { NicknamePage } from "./nickname-page";
import { PermissionPage } from "./permission-page";
import { ModePage, NearbyPage, SociablePage } from "./reach-pages";
import {
	type Answers,
	NO_ANSWERS,
	type Step,
	type StepProps,
	stepAfter,
} from "./steps";
import { WarningPage } from "./warning-page";

export function SetUpFlow(): ReactElement {
	const install = useInstall();
	const [answers, setAnswers] = useState(NO_ANSWERS);
	const [trail, setTrail] = useState<Step[]>([]);
	const [checking, setChecking] = useState(false);
	const step = trail.at(-1) ?? "warning";
	const setUp = useTask(
		({ birthDate, mode, listed, sociable, nickname }: Answers) =>
			install.setUp({ birthDate, mode, listed, sociable, nickname }),
		{ inline: true },
	);
	const stepBack = trail.length > 0 ? () => setTrail(trail.slice(0, -1)) : null;
	const endCheck = (): void => setChecking(false);
	const back = checking ? endCheck : stepBack;

	useEffect(() => {
		if (Platform.OS !== "android" || !back) return;
		const backKey = BackHandler.addEventListener("hardwareBackPress", () => {
			back();
			return true;
		});
		return () => backKey.remove();
	}, [back]);

	if (checking) return <CheckScreen onBack={endCheck} />;
	const props: StepProps = {
		answers,
		change: (given) => setAnswers({ ...answers, ...given }),
		next(given) {
			const all = { ...answers, ...given };
			const following = stepAfter(
				step,
				all,
				install.platform.permissions.status.get(),
			);
			setAnswers(all);
			if (following) setTrail([...trail, following]);
			else void setUp.run(all);
		},
	};
	const retype = (): void => setTrail(["birthDate"]);
	const pages: Record<Step, ReactElement> = {
		warning: <WarningPage {...props} />,
		birthDate: <BirthDatePage {...props} />,
		readBack: <ReadBackPage {...props} retype={retype} />,
		tooYoung: <TooYoungPage {...props} retype={retype} />,
		mode: <ModePage {...props} />,
		nearby: <NearbyPage {...props} />,
		sociable: <SociablePage {...props} />,
		nickname: <NicknamePage {...props} />,
		bluetooth: <PermissionPage {...props} name="bluetooth" />,
		localNetwork: <PermissionPage {...props} name="localNetwork" />,
		notifications: <PermissionPage {...props} name="notifications" />,
	};
	return (
		<FlowContext
			key={step}
			value={{
				back,
				problem: setUp.problem,
				checkPhone: () => setChecking(true),
			}}
		>
			{pages[step]}
		</FlowContext>
	);
}
