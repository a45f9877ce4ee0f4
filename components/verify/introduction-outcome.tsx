import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { UnfindableWarning } from "@/components/find/unfindable-warning";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { SectionLabel, SectionNote } from "@/components/ui/section";
import { GuardedRows } from "@/components/ui/tap-guard";
import { useSteadyQuery } from "@/hooks/useQuery";
import type { Outcome } from "@/src/api/introduction";
import { mayFindMe } from "@/src/rules/find";
import { type Contact, listContactsAmong } from "@/src/stores/contacts";
import { whatFindAllows } from "@/src/text/find-asks";
import { AddedPerson } from "./added-person";
import { Instruction } from "./instruction";
import { IntroductionFailed } from "./introduction-failed";
import { VerifiedPage } from "./verified-page";

export function IntroductionOutcome({
	outcome,
	onRestart,
}: {
	outcome: Outcome;
	onRestart(): void;
}): ReactElement {
	const { addedIds, people, unfinished } = outcome;
	const added = useSteadyQuery(listContactsAmong, addedIds.join(" "));
	if (addedIds.length === 0)
		return (
			<IntroductionFailed
				cause={unfinished > 0 ? "unfinished" : "notAdded"}
				onRestart={onRestart}
			/>
		);
	if (!added?.[0]) return <Screen title={t`Add in person`} />;
	return people === 2 ? (
		<VerifiedPage title={t`Add in person`} contact={added[0]} />
	) : (
		<SeveralAdded outcome={outcome} added={added} />
	);
}

/** Says why only of the user's own blocks. Someone who blocked the user looks like someone who left. */
function shortfalls({
	people,
	addedIds,
	unfinished,
	shutOut,
}: Outcome): string[] {
	const missing = people - 1 - addedIds.length - unfinished - shutOut;
	return [
		shutOut > 0 &&
			plural(shutOut, {
				one: "# person was left out, as you blocked or revoked them.",
				other: "# people were left out, as you blocked or revoked them.",
			}),
		unfinished > 0 &&
			plural(unfinished, {
				one: "# person is not finished yet. Keep your phones close.",
				other: "# people are not finished yet. Keep your phones close.",
			}),
		missing > 0 &&
			plural(missing, {
				one: "# person was not added. Check who is missing below.",
				other: "# people were not added. Check who is missing below.",
			}),
	].filter((text) => text !== false);
}

function SeveralAdded({
	outcome,
	added,
}: {
	outcome: Outcome;
	added: Contact[];
}): ReactElement {
	const warnings = shortfalls(outcome);
	const ids = added.map(({ id }) => id).join();
	return (
		<Screen
			title={t`Add in person`}
			glow={0.6}
			footer={
				<Row wrap>
					{outcome.hosting && (
						<Button
							grow
							label={t`Make a group`}
							variant="secondary"
							onPress={() => router.push(`/group/new?invite=${ids}`)}
						/>
					)}
					<Button grow label={t`Done`} onPress={goBack} />
				</Row>
			}
		>
			<Column centered>
				{warnings.length === 0 && (
					<Emblem icon={Check} tone="verified" size={56} />
				)}
				<Instruction
					title={plural(
						{ count: added.length },
						{ one: "# person is verified", other: "# people are verified" },
					)}
					words={t`You can message each other now. Nobody can find you until you allow it.`}
				/>
			</Column>
			{warnings.map((text) => (
				<NoticeStrip
					key={text}
					tone="caution"
					icon={TriangleAlert}
					text={text}
				/>
			))}
			<GuardedRows order={ids}>
				<Column gap="sm">
					<SectionLabel>{t`Who may find you?`}</SectionLabel>
					{added.map((contact) => (
						<AddedPerson
							key={contact.id}
							contact={contact}
							others={added.filter((other) => other !== contact)}
							someoneMissing={warnings.length > 0}
						/>
					))}
					<SectionNote>{whatFindAllows()}</SectionNote>
					{added.some(mayFindMe) && <UnfindableWarning />}
				</Column>
			</GuardedRows>
		</Screen>
	);
}
