import { t } from "@lingui/core/macro";
import Ban from "lucide-react-native/icons/ban";
import BellOff from "lucide-react-native/icons/bell-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import { openReport } from "@/components/safety/open-report";
import { useBlocking } from "@/components/safety/useBlocking";
import { openMenu } from "@/components/ui/menu";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { setAuthorMuted } from "@/src/actions/posts";
import type { Person } from "@/src/stores/contacts";
import { getPoint } from "@/src/stores/points";
import type { Statement } from "@/src/stores/posts";
import type { Evidence } from "@/src/stores/reports";
import { isolated } from "@/src/text/people";

export interface AuthorMenuOptions {
	/** What a report keeps as evidence, besides the statement's text and time. */
	evidence: Pick<Evidence, "id" | "type" | "heading">;
	hide: { label: string; detail?: string; onPress(): unknown };
}

/** Returns a function that opens the menu of a post or an SOS. */
export function useAuthorMenu(
	statement: Statement,
	author: Person,
	{ evidence, hide }: AuthorMenuOptions,
): () => void {
	const phone = usePhone();
	const { block } = useBlocking();
	const muting = useAction(setAuthorMuted);

	async function mute(): Promise<void> {
		if ((await muting.run(author, true)).ok)
			showToast(
				t`${{ name: isolated(author.name) }} is muted. You can undo it under Me.`,
			);
	}

	async function report(): Promise<void> {
		const { text, place, writtenAt } = statement;
		const age = phone.lifetime.now() - writtenAt;
		const body = [text, place].filter(Boolean).join("\n");
		openReport(author, [
			{
				...evidence,
				body,
				point: await phone.read(
					getPoint,
					evidence.type === "sos" ? "sos" : "post",
					statement.id,
				),
				sentOn: Math.floor(phone.platform.clock.wall() - age),
			},
		]);
	}

	return () => {
		const hiding = { ...hide, icon: EyeOff };
		if (author.id === phone.me.get().id)
			return openMenu({ title: t`Your post`, items: [hiding] });
		openMenu({
			title: author.name,
			items: [
				hiding,
				phone.settings.get().mode === "normal" && {
					label: t`Mute their posts`,
					detail: t`An SOS from them will still show.`,
					icon: BellOff,
					onPress: mute,
				},
				{ label: t`Report`, icon: Flag, onPress: report },
				{
					label: t`Block`,
					icon: Ban,
					danger: true,
					onPress: () => block(author),
				},
			],
		});
	};
}
