import { t } from "@lingui/core/macro";
import Lock from "lucide-react-native/icons/lock";
import Megaphone from "lucide-react-native/icons/megaphone";
import Siren from "lucide-react-native/icons/siren";
import { type ReactElement, useState } from "react";
import { PublicLabel, PublicReach } from "@/components/posts/public-label";
import { type Where, WhereFields } from "@/components/posts/where-fields";
import { ChoiceList, ChoicePills } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { SectionLabel } from "@/components/ui/section";
import { Submit } from "@/components/ui/submit";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { raiseSos } from "@/src/actions/sos";
import { recognises } from "@/src/api/people";
import {
	EMERGENCIES,
	type Emergency,
	isEmergency,
	SOS_NOTE_LIMIT,
	type SosAudience,
} from "@/src/rules/sos";
import { listContacts } from "@/src/stores/contacts";
import type { OwnSosSummary } from "@/src/stores/own-sos";
import { sosStatusText } from "@/src/text/help";
import { NoEmergencyService } from "./status-line";

const AUDIENCES = {
	verified: () =>
		({
			value: "verified",
			label: t`Verified contacts only`,
			detail: t`Encrypted for each of them.`,
			icon: Lock,
		}) as const,
	everyone: () =>
		({
			value: "everyone",
			label: t`Everyone nearby`,
			detail: t`Strangers too, with your nickname.`,
			icon: Megaphone,
		}) as const,
} as const;
const NEW_SOS = {
	status: "help",
	audience: "verified",
	text: "",
	place: "",
	hasPoint: false,
} as const;

function describePosition(sentBefore: boolean, wanted: boolean): string {
	if (!sentBefore) return t`Taken once, as soon as GPS finds it.`;
	return wanted
		? t`Your last position is sent again, until GPS finds a new one.`
		: t`Your last position will be removed from their phones.`;
}

export function SosForm({
	last,
}: {
	last: OwnSosSummary | null;
}): ReactElement {
	const phone = usePhone();
	const { mode } = useWatch(phone.settings);
	const [start] = useState(
		last && isEmergency(last.status)
			? { ...last, status: last.status }
			: NEW_SOS,
	);
	const [status, setStatus] = useState<Emergency>(start.status);
	const [audience, setAudience] = useState<SosAudience>(start.audience);
	const [text, setText] = useState<string>(start.text);
	const [where, setWhere] = useState<Where>({
		place: start.place || null,
		withPosition: start.hasPoint,
	});
	const { run, busy, problem, clearProblem } = useAction(raiseSos, {
		inline: true,
	});
	const allowLeaving = useDiscardGuard(
		text.trim() !== start.text || (where.place ?? "") !== start.place,
	);
	const hasNoRecipient = useQuery(listContacts)?.every(
		(contact) => !(contact.verified && phone.call(recognises, contact)),
	);

	function chooseAudience(chosen: SosAudience): void {
		setAudience(chosen);
		// A position that was shared only with contacts must be switched on again to go public.
		if (
			chosen === "everyone" &&
			audience === "verified" &&
			start.hasPoint &&
			start.audience === "verified"
		)
			setWhere({ ...where, withPosition: false });
	}

	async function send(): Promise<void> {
		if (!(await run({ status, audience, text, ...where })).ok) return;
		allowLeaving();
		goBack();
	}

	return (
		<Screen
			title={start === NEW_SOS ? t`Raise an SOS` : t`Update my SOS`}
			footer={
				<>
					{audience === "everyone" ? (
						<PublicLabel />
					) : (
						hasNoRecipient && (
							<NoticeStrip
								tone="caution"
								text={t`You have no verified contact yet, so this reaches nobody.`}
							/>
						)
					)}
					<Submit
						variant="danger"
						icon={Siren}
						label={start === NEW_SOS ? t`Send SOS` : t`Send update`}
						busy={busy}
						problem={problem}
						onPress={send}
					/>
				</>
			}
		>
			<NoEmergencyService />
			<ChoicePills<Emergency>
				label={t({ message: "Status", comment: "Of an SOS" })}
				perRow={2}
				options={EMERGENCIES.map((value) => ({
					value,
					label: sosStatusText(value),
				}))}
				value={status}
				onChange={setStatus}
			/>
			<Column gap="sm">
				<SectionLabel>{t`Who gets it`}</SectionLabel>
				<ChoiceList<SosAudience>
					label={t`Who gets it`}
					options={
						mode === "normal"
							? [AUDIENCES.verified(), AUDIENCES.everyone()]
							: [AUDIENCES.verified()]
					}
					value={audience}
					onChange={chooseAudience}
				/>
				{audience === "everyone" && <PublicReach />}
			</Column>
			<WhereFields
				where={where}
				onChange={(change) => {
					setWhere(change);
					clearProblem();
				}}
				disabled={busy}
				positionDetail={describePosition(start.hasPoint, where.withPosition)}
			/>
			<TextField
				multiline
				label={t`Details (optional)`}
				limit={SOS_NOTE_LIMIT.characters}
				value={text}
				onChangeText={(typed) => {
					setText(typed);
					clearProblem();
				}}
			/>
		</Screen>
	);
}
