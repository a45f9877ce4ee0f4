import { t } from "@lingui/core/macro";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { NamesakeWarning } from "@/components/people/namesake-warning";
import { Avatar } from "@/components/ui/avatar";
import { ChoicePills } from "@/components/ui/choice";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import {
	confirmWords,
	verificationCode,
	verifyByCode,
} from "@/src/actions/verification";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { CodeCard } from "./code-card";
import { MatchButtons, WordsWith } from "./six-words";
import { Viewfinder } from "./viewfinder";
import { type WrongCode, WrongCodeStrip } from "./wrong-code";

export type Way = "words" | "code" | "scan";

const STEPS: Record<Way, () => string> = {
	words: () =>
		t`Stand together, with Verify open on both phones. Are all six words the same?`,
	code: () => t`Ask them to open Verify, tap Scan and point their camera here.`,
	scan: () =>
		t`Ask them to open Verify and tap My code. Scan it from their own phone, never from a picture.`,
};

interface ComparePageProps {
	contact: Contact;
	way: Way;
	onWay(way: Way): void;
	onResult(result: "verified" | "someoneElse"): void;
	onMismatch(): void;
}

export function ComparePage({
	contact,
	way,
	onWay,
	onResult,
	onMismatch,
}: ComparePageProps): ReactElement {
	const phone = usePhone();
	const confirming = useAction(confirmWords);
	const scanning = useAction(verifyByCode);
	const [wrongCode, setWrongCode] = useState<WrongCode | null>(null);

	async function confirm(): Promise<void> {
		if ((await confirming.run(contact.id)).ok) onResult("verified");
	}

	async function check(code: string): Promise<void> {
		const scan = await scanning.run(contact.id, code);
		if (!scan.ok) return;
		if (scan.value === "verified" || scan.value === "someoneElse")
			onResult(scan.value);
		else setWrongCode(scan.value);
	}

	return (
		<Screen
			title={t`Verify ${{ name: isolated(contact.name) }}`}
			leading={<Avatar avatar={contact.avatar} size={36} />}
			footer={wrongCode && <WrongCodeStrip kind={wrongCode} />}
		>
			<ChoicePills<Way>
				label={t`How to verify`}
				options={[
					{
						value: "words",
						label: t({
							message: "Words",
							comment: "The six words that two people compare",
						}),
					},
					{ value: "code", label: t`My code` },
					{
						value: "scan",
						label: t({ message: "Scan", comment: "Verb: scan a QR code" }),
					},
				]}
				value={way}
				onChange={(chosen) => {
					setWrongCode(null);
					onWay(chosen);
				}}
			/>
			{!contact.verified && <NamesakeWarning contact={contact} />}
			<Text variant="detail" centered>
				{STEPS[way]()}
			</Text>
			{way === "words" && <WordsWith contactId={contact.id} />}
			{way === "code" && <CodeCard code={phone.call(verificationCode)} />}
			{way === "scan" && (
				<Viewfinder
					onCode={check}
					otherWay={t`You can compare the six words instead. That is just as safe.`}
				/>
			)}
			{way === "words" && (
				<MatchButtons onMatch={confirm} onMismatch={onMismatch} />
			)}
			<Column gap="xs" style={styles.sides}>
				<Side
					done={contact.verified}
					text={
						contact.verified
							? t`You have verified them`
							: t`You haven't verified them yet`
					}
				/>
				<Side
					done={contact.verifiedByThem}
					text={
						contact.verifiedByThem
							? t`They have verified you`
							: t`They haven't verified you yet`
					}
				/>
			</Column>
		</Screen>
	);
}

function Side({ done, text }: { done: boolean; text: string }): ReactElement {
	const ink = done ? "verified" : "muted";
	return (
		<Row aria-live="polite">
			<Icon icon={done ? CircleCheck : CircleDashed} size={18} ink={ink} />
			<Text variant="detail" ink={ink} style={styles.side}>
				{text}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	sides: { alignSelf: "center", maxWidth: "100%" },
	side: { flexShrink: 1 },
});
