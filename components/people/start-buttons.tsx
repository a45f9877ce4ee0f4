import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Hand from "lucide-react-native/icons/hand";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

/** Buttons for starting a first conversation, as far as the mode allows. */
export function StartButtons(): ReactElement {
	const normal = useWatch(usePhone().settings).mode === "normal";
	return (
		<>
			{normal && (
				<Button
					icon={Hand}
					label={t`See who's nearby`}
					onPress={() => router.navigate("/nearby")}
				/>
			)}
			<Button
				icon={QrCode}
				label={t`Add in person`}
				variant={normal ? "secondary" : "primary"}
				onPress={() => router.push("/add-in-person")}
			/>
		</>
	);
}
