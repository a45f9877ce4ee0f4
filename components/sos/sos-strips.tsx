import { plural, t } from "@lingui/core/macro";
import { usePathname } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement, ReactNode } from "react";
import { SearchNotices } from "@/components/find/search-notices";
import { Column } from "@/components/ui/layout";
import { openMenu } from "@/components/ui/menu";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { openRoute } from "@/contexts/open-route";
import { useTimeSince } from "@/hooks/useLifetime";
import { useQuery } from "@/hooks/useQuery";
import { useCramped } from "@/hooks/useRoom";
import { useTyping } from "@/hooks/useTyping";
import { listRunningSearches, listRunningSeekers } from "@/src/stores/find";
import { listVerifiedEmergencies, type Sos } from "@/src/stores/sos";
import { formatAgo } from "@/src/text/format";
import { sosSummary } from "@/src/text/help";
import { SosButtons, useSosActions } from "./sos-actions";

const LINES_FOR_BUTTONS = 26;
const NEEDS_ITS_ROOM = /^\/(find|guidance)\//;

const openHelp = (): void => openRoute("/help");

/** Where room is short, the buttons move into a menu that the strip opens. */
function SosStrip({ sos }: { sos: Sos }): ReactElement {
	const actions = useSosActions(sos);
	const path = usePathname();
	const typing = useTyping();
	const seekers = useQuery(listRunningSeekers) ?? [];
	const searches = useQuery(listRunningSearches) ?? [];
	const besideSearch = seekers.length + searches.length > 0;
	const folded =
		useCramped(LINES_FOR_BUTTONS) ||
		typing ||
		besideSearch ||
		NEEDS_ITS_ROOM.test(path);
	const title = sosSummary({
		name: sos.verifiedName ?? sos.nickname,
		status: sos.status,
	});
	const items = [
		...actions,
		{ label: t`See their SOS`, icon: LifeBuoy, onPress: openHelp },
	];
	return (
		<Column gap="xs" testID="sos-strip">
			<NoticeStrip
				tone="danger"
				icon={Siren}
				text={title}
				action={formatAgo(useTimeSince(sos.writtenAt))}
				onPress={folded ? () => openMenu({ title, items }) : openHelp}
			/>
			{!folded && <SosButtons actions={actions} />}
		</Column>
	);
}

/** The newest SOS from a verified contact, and a count of the others. */
function SosStrips({
	emergencies: [newest, ...others],
}: {
	emergencies: Sos[];
}): ReactElement {
	return (
		<>
			{newest && <SosStrip key={newest.id} sos={newest} />}
			{others.length > 0 && (
				<NoticeStrip
					tone="danger"
					icon={Siren}
					text={plural(
						{ count: others.length },
						{
							one: "SOS from # more contact",
							other: "SOS from # more contacts",
						},
					)}
					onPress={openHelp}
				/>
			)}
		</>
	);
}

/** Adds verified contacts' SOS to the strips above every screen. Help needs none, as it starts with their cards. */
export function SosAndSearchStrips({
	children,
}: {
	children: ReactNode;
}): ReactElement {
	const emergencies = useQuery(listVerifiedEmergencies) ?? [];
	const shown = usePathname() !== "/help" && emergencies.length > 0;
	return (
		<SearchNotices
			otherStrips={shown ? <SosStrips emergencies={emergencies} /> : undefined}
		>
			{children}
		</SearchNotices>
	);
}
