import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ComponentProps, ReactElement } from "react";
import { RadioBanner } from "@/components/radio-banner";
import { IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import type { Person } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

type FindFrameProps = { person: Person } & Pick<
	ComponentProps<typeof Screen>,
	"subtitle" | "glow" | "footer" | "children"
>;

/** What the Find screen shows whether or not a search runs. */
export function FindFrame({ person, ...screen }: FindFrameProps): ReactElement {
	const { bluetooth } = useWatch(usePhone().radio);
	return (
		<Screen
			title={t`Find ${{ name: isolated(person.name) }}`}
			actions={
				<IconButton
					icon={MessageCircle}
					label={t({ message: "Message", context: "verb" })}
					variant="secondary"
					onPress={() => router.dismissTo(`/chat/${person.id}`)}
				/>
			}
			pinned={bluetooth !== "on" && <RadioBanner />}
			{...screen}
		/>
	);
}
