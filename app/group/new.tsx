import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewGroupForm } from "@/components/groups/new-group-form";
import { StartAfresh } from "@/components/groups/start-afresh";

export default function NewGroupRoute(): ReactElement {
	const { from, invite } = useLocalSearchParams<{
		from?: string;
		invite?: string;
	}>();
	if (from) return <StartAfresh groupId={from} />;
	const contactIds = invite ? String(invite).split(",") : [];
	return <NewGroupForm suggested={{ title: "", contactIds }} />;
}
