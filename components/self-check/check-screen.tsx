import { plural, t } from "@lingui/core/macro";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { copyText } from "@/components/ui/copy-text";
import { Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useInstall } from "@/hooks/useInstall";
import { useWatch } from "@/hooks/useWatch";
import type { CheckName, Outcome } from "@/src/api/self-check";
import { preparePhoto } from "@/src/platform/photo/prepare";
import type { Tone } from "@/theme";
import { CheckRow } from "./check-row";

const ON_SCREEN: CheckName[] = [
	"advertising",
	"scanning",
	"notification",
	"ring",
	"cryptography",
	"keyStore",
	"database",
	"files",
	"photos",
	"dates",
];

const askIfRingIsHeard = (): Promise<boolean> =>
	askToConfirm({
		title: t`Can you hear the ring?`,
		action: t`I hear it`,
		cancel: t`I hear nothing`,
	});

function describeBuild(): string {
	const model =
		Platform.OS === "android"
			? `, ${Platform.constants.Manufacturer} ${Platform.constants.Model}`
			: "";
	// untranslated: the report is for developers
	return `Nearby Chat ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}${model}`;
}

function summarise(
	outcomes: Outcome[],
	lockedWasChecked: boolean,
): { text: string; tone: Tone } {
	const count = outcomes.filter(({ status }) => status === "failed").length;
	if (count > 0)
		return {
			tone: "danger",
			text: plural(count, {
				one: "# part doesn't work. See what to do below.",
				other: "# parts don't work. See what to do below.",
			}),
		};
	if (outcomes.some(({ status }) => status !== "passed"))
		return { tone: "caution", text: t`Some parts couldn't be checked.` };
	return {
		tone: "verified",
		text: lockedWasChecked
			? t`Everything that was checked works.`
			: t`All works so far. One more check is at the bottom.`,
	};
}

export function CheckScreen({ onBack }: { onBack?(): void }): ReactElement {
	const { selfCheck } = useInstall();
	const outcomes = useWatch(selfCheck.outcomes);
	const known = Object.values(outcomes);
	const busy = ON_SCREEN.some((name) => outcomes[name]?.status === "running");
	const locking = outcomes.locked?.status === "running";
	const summary =
		known.length > 0 && !busy && !locking
			? summarise(known, Boolean(outcomes.locked))
			: null;
	useAnnouncement(summary?.text ?? null);
	return (
		<Screen
			title={t`Check this phone`}
			onBack={onBack}
			pinned={summary && <NoticeStrip {...summary} />}
			footer={
				<>
					<Button
						label={outcomes.ring ? t`Check again` : t`Start the check`}
						busy={busy}
						onPress={() => selfCheck.run({ preparePhoto, askIfRingIsHeard })}
					/>
					{summary && (
						<Button
							variant="plain"
							label={t`Copy the result`}
							onPress={() =>
								copyText(`${describeBuild()}\n${selfCheck.report()}`)
							}
						/>
					)}
				</>
			}
		>
			<Text variant="detail" ink="muted">
				{t`The check shows a notification and rings out loud. Its result holds no key, name or place.`}
			</Text>
			<Section>
				{ON_SCREEN.map((name) => (
					<CheckRow key={name} name={name} outcome={outcomes[name]} />
				))}
			</Section>
			<Section>
				<CheckRow name="locked" outcome={outcomes.locked}>
					{locking ? (
						<Text variant="detail">
							{t`Lock the phone now. Come back when a notification says so, or after a minute.`}
						</Text>
					) : (
						<Row>
							<Button
								compact
								variant="secondary"
								label={t`Check while locked`}
								onPress={selfCheck.runLocked}
							/>
						</Row>
					)}
				</CheckRow>
			</Section>
		</Screen>
	);
}
