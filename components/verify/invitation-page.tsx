import { plural, t } from "@lingui/core/macro";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ComponentProps, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useCramped } from "@/hooks/useRoom";
import { finishScanning, scanInvitation } from "@/src/actions/introduction";
import { MAX_PEOPLE } from "@/src/rules/introduction";
import { CodeCard } from "./code-card";
import { Headcount } from "./headcount";
import { Instruction } from "./instruction";
import { IntroductionScreen } from "./introduction-screen";
import { Viewfinder } from "./viewfinder";
import { type WrongCode, WrongCodeStrip } from "./wrong-code";

export function InvitationPage({
	code,
	people,
	onRestart,
}: {
	code: string | null;
	/** The user, and those who have scanned the code so far. */
	people: number;
	onRestart(): void;
}): ReactElement {
	return people > 1 ? (
		<Gathering code={code} people={people} onRestart={onRestart} />
	) : (
		<ShowOrScan code={code} />
	);
}

function Gathering({
	code,
	people,
	onRestart,
}: ComponentProps<typeof InvitationPage>): ReactElement {
	const finishing = useAction(finishScanning);
	return (
		<IntroductionScreen
			footer={
				// The key holds off a tap that was meant for the count before.
				<Button
					key={people}
					label={t`Everyone has scanned`}
					onPress={() => finishing.run()}
				/>
			}
		>
			<Column style={styles.middle}>
				<Column gap="xs">
					<Headcount people={people} />
					<Text variant="detail" ink="muted" centered>
						{people < MAX_PEOPLE
							? t`Anyone else can scan this same code.`
							: t`This code is full. Add the rest afterwards.`}
					</Text>
				</Column>
				<Column gap="xs">
					<CodeCard code={code} />
					<Button
						compact
						variant="plain"
						label={t`Too many people? Start again`}
						onPress={onRestart}
					/>
				</Column>
			</Column>
		</IntroductionScreen>
	);
}

/** Shows the code or the camera, never both, so that two people cannot scan each other at once. */
function ShowOrScan({ code }: { code: string | null }): ReactElement {
	const [scanning, setScanning] = useState(false);
	const [wrongCode, setWrongCode] = useState<WrongCode | null>(null);
	const scan = useAction(scanInvitation);
	const cramped = useCramped();

	async function take(scanned: string): Promise<void> {
		const outcome = await scan.run(scanned);
		if (outcome.ok && outcome.value !== "underWay") setWrongCode(outcome.value);
	}

	function swap(): void {
		setWrongCode(null);
		setScanning(!scanning);
	}

	return (
		<IntroductionScreen
			footer={
				<>
					{wrongCode && <WrongCodeStrip kind={wrongCode} />}
					{scanning ? (
						<Button
							label={t`Show my code`}
							icon={QrCode}
							variant="secondary"
							onPress={swap}
						/>
					) : (
						<Button label={t`Scan their code`} icon={ScanLine} onPress={swap} />
					)}
				</>
			}
		>
			<Column gap="xl" style={[styles.middle, cramped && styles.codeFirst]}>
				{scanning ? (
					<>
						<Instruction
							title={t`Scan their code`}
							words={t`Only one of you shows a code. Everyone else scans it.`}
						/>
						<Viewfinder
							onCode={take}
							otherWay={t`Show your code and let them scan it instead.`}
						/>
					</>
				) : (
					<>
						<Instruction
							title={t`One shows, the rest scan`}
							words={plural(
								{ count: MAX_PEOPLE },
								{
									other:
										"Everyone opens Add in person, in Contacts. Up to # people can add each other at once.",
								},
							)}
						/>
						<Column>
							<CodeCard code={code} />
							<Text variant="caption" ink="muted" centered>
								{t`This code works only while this screen is open.`}
							</Text>
						</Column>
					</>
				)}
			</Column>
		</IntroductionScreen>
	);
}

const styles = StyleSheet.create({
	middle: { flexGrow: 1, justifyContent: "center" },
	codeFirst: { flexDirection: "column-reverse" },
});
