import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { STANDINGS } from "@/components/people/standing";
import { Avatar } from "@/components/ui/avatar";
import { useInRange } from "@/hooks/useInRange";
import { isRecognised, type Recognition } from "@/src/rules/recognition";
import type { Person } from "@/src/stores/contacts";
import { HeadingFrame } from "../heading-frame";

interface ContactHeadingProps extends Person {
	recognition: Recognition;
	muted: boolean;
}

export function ContactHeading({
	id,
	name,
	avatar,
	recognition,
	muted,
}: ContactHeadingProps): ReactElement {
	const reach = useInRange(id)
		? t({ message: "In range", comment: "A contact is within Bluetooth range" })
		: t({ message: "Away", comment: "A contact is out of range" });
	return (
		<HeadingFrame
			picture={<Avatar avatar={avatar} size={38} />}
			name={name}
			muted={muted}
			standing={STANDINGS[recognition]()}
			note={isRecognised(recognition) ? reach : undefined}
			onPress={() => router.navigate(`/contact/${id}`)}
		/>
	);
}
