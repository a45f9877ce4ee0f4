import { type ReactElement, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { Translated } from "@/components/language/language-layout";
import {
	LanguageButton,
	LanguageScreen,
} from "@/components/language/language-screen";
import { CheckScreen } from "@/components/self-check/check-screen";
import { useInstall } from "@/hooks/useInstall";
import { useTask } from "@/hooks/useTask";
import { FlowContext } from "../page";
import { BirthDatePage, TooYoungPage } from "./birth-date-pages";
import { NicknamePage } from "./nickname-page";
import { PermissionsPage } from "./permissions-page";
import { ModePage, NearbyPage } from "./reach-pages";
import {
	type Answers,
	blankAnswers,
	type Step,
	type StepProps,
	stepAfter,
} from "./steps";
import { WelcomePage } from "./welcome-page";

export function SetUpFlow(): ReactElement {
	const install = useInstall();
	const [answers, setAnswers] = useState(blankAnswers);
	const [trail, setTrail] = useState<Step[]>([]);
	const [detour, setDetour] = useState<"check" | "language" | null>(null);
	const step = trail.at(-1) ?? "welcome";
	const setUp = useTask(
		({ birthDate, mode, reach, nickname, avatar }: Answers) =>
			install.setUp({
				birthDate,
				mode,
				listed: reach === "listed" || reach === "sociable",
				sociable: reach === "sociable",
				nickname,
				avatar,
			}),
		{ inline: true },
	);
	const stepBack = trail.length > 0 ? () => setTrail(trail.slice(0, -1)) : null;
	const endDetour = (): void => setDetour(null);
	const back = detour ? endDetour : stepBack;

	useEffect(() => {
		if (Platform.OS !== "android" || !back) return;
		const backKey = BackHandler.addEventListener("hardwareBackPress", () => {
			back();
			return true;
		});
		return () => backKey.remove();
	}, [back]);

	if (detour)
		return (
			<Translated>
				{detour === "check" ? (
					<CheckScreen onBack={endDetour} />
				) : (
					<LanguageScreen onBack={endDetour} />
				)}
			</Translated>
		);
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
	const pages: Record<Step, ReactElement> = {
		welcome: <WelcomePage {...props} />,
		birthDate: <BirthDatePage {...props} />,
		tooYoung: <TooYoungPage retype={() => setTrail(["birthDate"])} />,
		mode: <ModePage {...props} />,
		nearby: <NearbyPage {...props} />,
		nickname: <NicknamePage {...props} />,
		permissions: <PermissionsPage {...props} />,
	};
	return (
		<FlowContext
			key={step}
			value={{
				back,
				problem: setUp.problem,
				checkPhone: () => setDetour("check"),
				actions: step === "welcome" && (
					<LanguageButton onPress={() => setDetour("language")} />
				),
			}}
		>
			<Translated>{pages[step]}</Translated>
		</FlowContext>
	);
}
