import { plural, t } from "@lingui/core/macro";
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
import { formatSize } from "@/src/text/format";
import { MAX_LINKS } from "@/src/transport/types";

export function LinksSection(): ReactElement | null {
	const phones = useWatch(usePhone().nearby);
	const linked = useContactsInRange();
	if (!linked) return null;
	// Other phones are counted but not named: protected mode shows no strangers, and
	// some are unlisted.
	const others = phones.length - linked.length;
	return (
		<Section
			label={t({ message: "Links", comment: "Bluetooth connections" })}
			note={plural(
				{ count: MAX_LINKS },
				{
					other:
						"A phone links to # others at most, contacts first. Messages reach the rest through them.",
				},
			)}
		>
			{linked.map(({ id, name, avatar, verified }) => (
				<ListRow
					key={id}
					leading={<Avatar avatar={avatar} size={36} />}
					title={name}
					detail={verified ? t`Verified contact` : t`Contact, not verified`}
				/>
			))}
			{others > 0 && (
				<ListRow
					icon={Smartphone}
					title={plural(others, {
						one: "# other phone",
						other: "# other phones",
					})}
				/>
			)}
			{phones.length === 0 && (
				<ListRow icon={Smartphone} title={t`No phones linked`} />
			)}
		</Section>
	);
}

function describeUsage(usage: Usage | undefined): string {
	if (!usage) return " ";
	if (usage.count === 0) return t`Nothing`;
	const { count } = usage;
	const size = formatSize(usage.bytes);
	return plural(count, {
		one: `# packet, ${size}`,
		other: `# packets, ${size}`,
	});
}

export function WaitingSection(): ReactElement {
	const own = useQuery(outboxUsage);
	const carried = useQuery(carriedUsage);
	return (
		<Section
			label={t`Waiting to be sent`}
			note={t`A packet is a message, a receipt or a piece of a file. Each waits up to 72 hours, and delivery is not guaranteed.`}
		>
			<ListRow
				icon={Clock}
				title={t({ message: "Yours", comment: "The user's own packets" })}
				detail={describeUsage(own)}
			/>
			<ListRow
				icon={Package}
				title={t`Carried for others`}
				detail={describeUsage(carried)}
			/>
		</Section>
	);
}
