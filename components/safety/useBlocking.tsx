import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import { askToConfirm } from "@/components/ui/confirm";
import { openMenu } from "@/components/ui/menu";
import { showToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { blockPerson, unblockPerson } from "@/src/actions/contacts";
import { setListed } from "@/src/actions/settings";
import { isolated } from "@/src/rules/wording";
import type { Person } from "@/src/stores/contacts";
import { StillVisible } from "./still-visible";

/** Each asks first, and resolves to true once it is done. */
interface Blocking {
	block(person: Person): Promise<boolean>;
	unblock(person: Person): Promise<boolean>;
}

function askToBlock(
	person: Person,
	listed: boolean,
): Promise<"block" | "blockAndUnlist" | null> {
	return new Promise((answer) =>
		openMenu({
			title: `Block ${isolated(person.name)}?`,
			message:
				"Their messages, waves and posts won't reach you, and they can't use Find on you. They aren't told.",
			content: <StillVisible />,
			items: [
				{
					label: "Block",
					icon: Ban,
					danger: true,
					onPress: () => answer("block"),
				},
				listed && {
					label: "Block and unlist me",
					detail: "Nobody sees you in Nearby until you list yourself again.",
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
	const listing = useAction(setListed);

	async function block(person: Person): Promise<boolean> {
		const answer = await askToBlock(person, settings.get().listed);
		if (!answer || !(await blocking.run(person)).ok) return false;
		if (answer === "block") showToast(`${isolated(person.name)} is blocked`);
		else if ((await listing.run(false)).ok)
			showToast(`${isolated(person.name)} is blocked, and you are unlisted`);
		return true;
	}

	async function unblock({ id, name }: Person): Promise<boolean> {
		const agreed = await askToConfirm({
			title: `Unblock ${isolated(name)}?`,
			message: "They can reach you again. Find stays off until you allow it.",
			action: "Unblock",
		});
		return agreed && (await unblocking.run(id)).ok;
	}

	return { block, unblock };
}
