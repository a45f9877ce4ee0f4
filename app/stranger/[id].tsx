import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StrangerProfile } from "@/components/profile/stranger-profile";

export default function StrangerRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <StrangerProfile key={id} discoveryId={id} />;
}
