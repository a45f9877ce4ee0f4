import Clock from "lucide-react-native/icons/clock";
import Package from "lucide-react-native/icons/package";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useContactsInRange } from "@/hooks/useInRange";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { carriedUsage, outboxUsage, type Usage } from "@/src/stores/mesh/usage";
import { formatCount, formatSize } from "@/src/text/format";
import { MAX_LINKS } from "@/src/transport/types";

export function LinksSection(): ReactElement | null {
	const phones = useWatch(usePhone().nearby);
	const linked = useContactsInRange();
	if (!linked) return null;
	// Only counted: protected mode shows no strangers, and some are unlisted.
	const others = phones.length - linked.length;
	return (
		<Section
			label="Links"
			note={`A phone links to ${MAX_LINKS} others at most, contacts first. Messages reach the rest through them.`}
		>
			{linked.map(({ id, name, avatar, verified }) => (
				<ListRow
					key={id}
					leading={<Avatar avatar={avatar} size={36} />}
					title={name}
					detail={verified ? "Verified contact" : "Contact, not verified"}
				/>
			))}
			{others > 0 && (
				<ListRow icon={Smartphone} title={formatCount(others, "other phone")} />
			)}
			{phones.length === 0 && (
				<ListRow icon={Smartphone} title="No phones linked" />
			)}
		</Section>
	);
}

function inWords(usage: Usage | undefined): string {
	if (!usage) return " ";
	if (usage.count === 0) return "Nothing";
	return `${formatCount(usage.count, "packet")}, ${formatSize(usage.bytes)}`;
}

export function WaitingSection(): ReactElement {
	const own = useQuery(outboxUsage);
	const carried = useQuery(carriedUsage);
	return (
		<Section
			label="Waiting to be sent"
			note="A packet is a message, a receipt or a piece of a file. Each waits up to 72 hours, and delivery is not guaranteed."
		>
			<ListRow icon={Clock} title="Yours" detail={inWords(own)} />
			<ListRow
				icon={Package}
				title="Carried for others"
				detail={inWords(carried)}
			/>
		</Section>
	);
}
