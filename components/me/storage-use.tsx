import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { askToConfirm } from "@/contexts/confirm";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { freeStorage } from "@/src/actions/storage";
import type { Usage } from "@/src/stores/mesh/usage";
import { type ClearableKind, getStorageUse } from "@/src/stores/storage-use";
import { formatCount, formatSize } from "@/src/text/format";

const FROM_CHATS =
	"They go from every chat on this phone, and any still on their way are cancelled. Reports keep their evidence.";

const KINDS: Record<
	ClearableKind,
	{ title: string; noun: string; effect: string }
> = {
	photos: { title: "Photos", noun: "photo", effect: FROM_CHATS },
	documents: { title: "Documents", noun: "document", effect: FROM_CHATS },
	audio: {
		title: "Voice notes and clips",
		noun: "recording",
		effect: FROM_CHATS,
	},
	posts: {
		title: "Other people's posts",
		noun: "post",
		effect: "They won't come back. Your own posts and every SOS stay.",
	},
	carried: {
		title: "Carried for others",
		noun: "packet",
		effect:
			"This phone is passing them on for other people. Some may then never arrive.",
	},
};

function ClearableRow({
	kind,
	usage,
}: {
	kind: ClearableKind;
	usage: Usage;
}): ReactElement {
	const { title, noun, effect } = KINDS[kind];
	const freeing = useAction(freeStorage);
	const counted = formatCount(usage.count, noun);

	async function clear(): Promise<void> {
		const agreed = await askToConfirm({
			title: `Delete ${counted}?`,
			message: effect,
			action: "Delete",
			danger: true,
		});
		if (agreed && (await freeing.run(kind)).ok) showToast(`Deleted ${counted}`);
	}

	if (usage.count === 0) return <ListRow title={title} detail="None" />;
	return (
		<ListRow
			title={title}
			detail={`${formatSize(usage.bytes)} · ${counted}`}
			trailing={
				<IconButton
					icon={Trash}
					variant="dangerSoft"
					label={`Delete: ${title}`}
					disabled={freeing.busy}
					onPress={clear}
				/>
			}
		/>
	);
}

export function StorageUse(): ReactElement {
	const { mode } = useWatch(usePhone().settings);
	const use = useQuery(getStorageUse);
	if (!use) return <Screen title="Storage" />;
	const { total, kinds } = use;
	const rowOf = (kind: ClearableKind): ReactElement => (
		<ClearableRow kind={kind} usage={kinds[kind]} />
	);
	return (
		<Screen title="Storage" subtitle={`${formatSize(total)} on this phone`}>
			<Section label="Chats" note="To delete one chat, use its menu.">
				{rowOf("photos")}
				{rowOf("documents")}
				{rowOf("audio")}
				<ListRow
					title="Waiting to be delivered"
					detail={
						kinds.waiting.count > 0 ? formatSize(kinds.waiting.bytes) : "None"
					}
				/>
				<ListRow
					title="Texts, contacts and the rest"
					detail={formatSize(kinds.rest.bytes)}
				/>
			</Section>
			<Section
				label="From people nearby"
				note="These go by themselves within 72 hours. The phone carries at most 50 MB for others, and can't read what is private."
			>
				{mode === "normal" && rowOf("posts")}
				{rowOf("carried")}
			</Section>
		</Screen>
	);
}
