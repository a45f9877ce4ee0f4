import { router } from "expo-router";
import type { PointSource } from "@/src/stores/points";

export function openGuidance(source: PointSource, id: string): void {
	router.push({ pathname: "/guidance/[source]/[id]", params: { source, id } });
}
