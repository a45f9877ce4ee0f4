import { t } from "@lingui/core/macro";
import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { openMenu } from "@/components/ui/menu";
import { askToConfirm } from "@/contexts/confirm";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { blockPerson, unblockPerson } from "@/src/actions/contacts";
import { setSociable } from "@/src/actions/profile";
import { setListed } from "@/src/actions/settings";
import type { Person } from "@/src/stores/contacts";
import type { Settings } from "@/src/stores/settings";
import { isolated } from "@/src/text/people";
import { StillVisible } from "./still-visible";

/** Each asks first, and resolves to true once it is done. */
interface Blocking {
	block(person: Person): Promise<boolean>;
	unblock(person: Person): Promise<boolean>;
}

const OUTCOMES = {
	block: (name: string) => t`${name} is blocked`,
	blockAndHide: (name: string) => t`${name} is blocked, and Sociable is off`,
	blockAndUnlist: (name: string) => t`${name} is blocked, and you are unlisted`,
};

function askToBlock(
	person: Person,
	{ listed, sociable }: Settings,
): Promise<keyof typeof OUTCOMES | null> {
	return new Promise((answer) =>
		openMenu({
			title: t`Block ${{ name: isolated(person.name) }}?`,
			message: t`Their messages, waves and posts won't reach you, and they can't use Find on you. They aren't told.`,
			content: <StillVisible personId={person.id} />,
			items: [
				{
					label: t`Block`,
					icon: Ban,
					danger: true,
					onPress: () => answer("block"),
				},
				listed &&
					sociable && {
						label: t`Block and hide my public profile`,
						detail: t`Turns Sociable off. You stay in Nearby under a made-up name.`,
						icon: VenetianMask,
						danger: true,
						onPress: () => answer("blockAndHide"),
					},
				listed && {
					label: t`Block and unlist me`,
					detail: t`Nobody sees you in Nearby until you list yourself again.`,
					icon: EyeOff,
					danger: true,
					onPress: () => answer("blockAndUnlist"),
				},
			],
			onDismiss: () => answer(null),
		}),
	);
}

export function useBlocking(): Blocking {
	const { settings } = usePhone();
	const blocking = useAction(blockPerson);
	const unblocking = useAction(unblockPerson);
	const sociable = useAction(setSociable);
	const listing = useAction(setListed);

	async function block(person: Person): Promise<boolean> {
		const answer = await askToBlock(person, settings.get());
		if (!answer) return false;
		// Blocking changes the discovery ID. Withdraw the public card first, or it
		// would link the new ID to the old.
		const withdrawn =
			answer === "block" ||
			(await (answer === "blockAndHide" ? sociable : listing).run(false)).ok;
		if (!(await blocking.run(person)).ok) return false;
		if (withdrawn) showToast(OUTCOMES[answer](isolated(person.name)));
		return true;
	}

	async function unblock({ id, name }: Person): Promise<boolean> {
		const agreed = await askToConfirm({
			title: t`Unblock ${{ name: isolated(name) }}?`,
			message: t`They can reach you again. What they sent meanwhile stays dropped, and Find stays off until you allow it.`,
			action: t`Unblock`,
		});
		return agreed && (await unblocking.run(id)).ok;
	}

	return { block, unblock };
}
