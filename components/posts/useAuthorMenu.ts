import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import BellOff from "lucide-react-native/icons/bell-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Hand from "lucide-react-native/icons/hand";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { openReport } from "@/components/safety/open-report";
import { useBlocking } from "@/components/safety/useBlocking";
import { openMenu } from "@/components/ui/menu";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { setAuthorMuted } from "@/src/actions/posts";
import { requestConsent } from "@/src/actions/waves";
import { recognises } from "@/src/api/people";
import type { Contact, Person } from "@/src/stores/contacts";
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
	contact: Contact | null | undefined,
	{ evidence, hide }: AuthorMenuOptions,
): () => void {
	const phone = usePhone();
	const { block } = useBlocking();
	const waving = useAction(requestConsent);
	const muting = useAction(setAuthorMuted);

	async function wave(): Promise<void> {
		if ((await waving.run(author.id)).ok)
			showToast(t`You waved. A chat opens if they accept.`);
	}

	async function mute(): Promise<void> {
		if ((await muting.run(author, true)).ok)
			showToast(
				t`${{ name: isolated(author.name) }} is muted. You can undo it under Me.`,
			);
	}

	function report(): void {
		const { text, place, writtenAt } = statement;
		const age = phone.lifetime.now() - writtenAt;
		const body = [text, place].filter(Boolean).join("\n");
		openReport(author, [
			{
				...evidence,
				body,
				sentOn: Math.floor(phone.platform.clock.wall() - age),
			},
		]);
	}

	return () => {
		const hiding = { ...hide, icon: EyeOff };
		if (author.id === phone.me.get().id)
			return openMenu({ title: t`Your post`, items: [hiding] });
		const known = contact && phone.call(recognises, contact);
		openMenu({
			title: author.name,
			items: [
				known
					? {
							label: t`Open chat`,
							icon: MessageCircle,
							onPress: () => router.push(`/chat/${author.id}`),
						}
					: {
							label: t`Ask to chat`,
							detail: t`Sends them a wave with your nickname.`,
							icon: Hand,
							onPress: wave,
						},
				hiding,
				phone.settings.get().mode === "normal" && {
					label: t`Mute their posts`,
					detail:
						known && contact.verified
							? t`Their SOS still reaches you.`
							: undefined,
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
