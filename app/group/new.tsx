import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewGroupForm } from "@/components/groups/new-group-form";
import { StartAfresh } from "@/components/groups/start-afresh";

export default function NewGroupRoute(): ReactElement {
	const { from } = useLocalSearchParams<{ from?: string }>();
	return from ? <StartAfresh groupId={from} /> : <NewGroupForm />;
}
