import { t } from "@lingui/core/macro";
import { router } from "expo-router";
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
import { formatSize } from "@/src/text/format";
import { STORAGE_WORDS } from "./storage-words";

function ClearableRow({
	kind,
	usage,
}: {
	kind: ClearableKind;
	usage: Usage;
}): ReactElement {
	const { title, counted, question, effect, done } = STORAGE_WORDS[kind](
		usage.count,
	);
	const freeing = useAction(freeStorage);

	async function clear(): Promise<void> {
		const agreed = await askToConfirm({
			title: question,
			message: effect,
			action: t`Delete`,
			danger: true,
		});
		if (agreed && (await freeing.run(kind)).ok) showToast(done);
	}

	if (usage.count === 0)
		return (
			<ListRow
				title={title}
				detail={t({ message: "None", comment: "Nothing is stored" })}
			/>
		);
	return (
		<ListRow
			title={title}
			detail={`${formatSize(usage.bytes)} · ${counted}`}
			trailing={
				<IconButton
					icon={Trash}
					variant="dangerSoft"
					label={t`Delete: ${title}`}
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
	if (!use) return <Screen title={t`Storage`} />;
	const { total, kinds } = use;
	const rowOf = (kind: ClearableKind): ReactElement => (
		<ClearableRow kind={kind} usage={kinds[kind]} />
	);
	return (
		<Screen
			title={t`Storage`}
			subtitle={t`${{ size: formatSize(total) }} on this phone`}
		>
			<Section
				label={t`Chats`}
				note={t`A file that waits is also counted under its kind. To delete one chat, use its menu.`}
			>
				{rowOf("photos")}
				{rowOf("documents")}
				{rowOf("audio")}
				<ListRow
					title={t`Waiting to be delivered`}
					detail={
						kinds.waiting.count > 0 ? formatSize(kinds.waiting.bytes) : t`None`
					}
				/>
				{kinds.evidence.count > 0 && (
					<ListRow
						title={t`Evidence in reports`}
						detail={t`${{ size: formatSize(kinds.evidence.bytes) }} · Goes when you delete its report`}
						onPress={() => router.push("/me/reports")}
					/>
				)}
				<ListRow
					title={t`Texts, contacts and the rest`}
					detail={formatSize(kinds.rest.bytes)}
				/>
			</Section>
			<Section
				label={t`From people nearby`}
				note={t`These go by themselves within 72 hours. The phone carries at most 50 MB for others, and can't read what is private.`}
			>
				{mode === "normal" && rowOf("posts")}
				{rowOf("carried")}
			</Section>
		</Screen>
	);
}
