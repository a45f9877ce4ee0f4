import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import { type ReactElement, useState } from "react";
import { PublicLabel, PublicReach } from "@/components/posts/public-label";
import { type Where, WhereFields } from "@/components/posts/where-fields";
import { ChoicePills } from "@/components/ui/choice";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { Submit } from "@/components/ui/submit";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { publishPost } from "@/src/actions/posts";
import { POST_LIMIT, WRITTEN_TYPES, type WrittenType } from "@/src/rules/posts";
import { optionsFor } from "./post-types";

export function PostForm(): ReactElement {
	const [type, setType] = useState<WrittenType>("message");
	const [text, setText] = useState("");
	const [where, setWhere] = useState<Where>({
		place: null,
		withPosition: false,
		atPlace: false,
	});
	const { run, busy, problem, clearProblem } = useAction(publishPost, {
		inline: true,
	});
	const allowLeaving = useDiscardGuard(
		`${text}${where.place ?? ""}`.trim() !== "",
	);
	const { isFocused } = useNavigation();

	async function post(): Promise<void> {
		if (!(await run({ type, text, ...where }, isFocused)).ok) return;
		allowLeaving();
		goBack();
	}

	return (
		<Screen
			title={t`New post`}
			footer={
				<>
					<PublicLabel />
					<Submit
						label={
							busy && where.withPosition
								? t`Finding your position`
								: t`Post to everyone nearby`
						}
						busy={busy}
						problem={problem}
						onPress={post}
					/>
				</>
			}
		>
			<ChoicePills<WrittenType>
				label={t`Type of post`}
				options={optionsFor(WRITTEN_TYPES)}
				value={type}
				onChange={setType}
			/>
			<TextField
				multiline
				label={t`Your post`}
				editable={!busy}
				limit={POST_LIMIT.characters}
				value={text}
				onChangeText={(typed) => {
					setText(typed);
					clearProblem();
				}}
			/>
			<WhereFields
				where={where}
				onChange={(change) => {
					setWhere(change);
					clearProblem();
				}}
				disabled={busy}
				positionDetail={t`Taken once, when you send.`}
			/>
			<PublicReach />
		</Screen>
	);
}
