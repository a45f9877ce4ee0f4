import { t } from "@lingui/core/macro";
import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { logFor } from "@/src/lib/logger";
import { PALETTES } from "@/theme/colors";
import { useSystemScheme } from "@/theme/scheme";
import { SchemeContext } from "@/theme/scheme-context";

const log = logFor("screens");

/** Drawn in place of the root layout, so none of that layout's providers are available. */
export function CrashPage({ error, retry }: ErrorBoundaryProps): ReactElement {
	const scheme = useSystemScheme();
	useEffect(() => {
		log.failure("draw", error);
		hideSplash();
	}, [error]);
	return (
		<SchemeContext value={scheme}>
			<View
				role="main"
				style={{ flex: 1, backgroundColor: PALETTES[scheme].background }}
			>
				<EmptyState
					icon={TriangleAlert}
					tone="caution"
					title={t`This screen couldn't be shown`}
					detail={t`Your chats are safe, and messages still come and go.`}
				>
					<Button label={t`Try again`} onPress={retry} />
				</EmptyState>
			</View>
		</SchemeContext>
	);
}
