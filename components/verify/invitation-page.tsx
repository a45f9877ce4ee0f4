import { t } from "@lingui/core/macro";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useCramped } from "@/hooks/useRoom";
import { scanInvitation } from "@/src/actions/introduction";
import { BluetoothNeeded } from "./bluetooth-needed";
import { CodeCard } from "./code-card";
import { Instruction } from "./instruction";
import { Viewfinder } from "./viewfinder";
import { type WrongCode, WrongCodeStrip } from "./wrong-code";

/** Shows the code or the camera, never both, so that two people cannot scan each other at once. */
export function InvitationPage({
	code,
}: {
	code: string | null;
}): ReactElement {
	const [scanning, setScanning] = useState(false);
	const [wrongCode, setWrongCode] = useState<WrongCode | null>(null);
	const scan = useAction(scanInvitation);
	const cramped = useCramped();

	async function take(scanned: string): Promise<void> {
		const outcome = await scan.run(scanned);
		if (outcome.ok && outcome.value !== "comparing")
			setWrongCode(outcome.value);
	}

	function swap(): void {
		setWrongCode(null);
		setScanning(!scanning);
	}

	return (
		<Screen
			title={t`Add in person`}
			pinned={<BluetoothNeeded />}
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
							words={t`Only one of you scans. If their camera is open too, show your code instead.`}
						/>
						<Viewfinder
							onCode={take}
							otherWay={t`Show your code and let them scan it instead.`}
						/>
					</>
				) : (
					<>
						<Instruction
							title={t`One shows, one scans`}
							words={t`Both open Add in person, in Contacts. Then one of you scans the other's code.`}
						/>
						<Column>
							<CodeCard code={code} />
							<Text variant="caption" ink="muted" centered>
								{t`This code works once, while this screen is open.`}
							</Text>
						</Column>
					</>
				)}
			</Column>
		</Screen>
	);
}

const styles = StyleSheet.create({
	middle: { flexGrow: 1, justifyContent: "center" },
	codeFirst: { flexDirection: "column-reverse" },
});
