import { t } from "@lingui/core/macro";
import { bytesToHex } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ComponentProps, type ReactElement, useState } from "react";
import { PhotoGesture } from "@/components/photo/photo-gesture";
import { labelsForPhotoOf } from "@/components/photo/photo-labels";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PhotoOwner } from "@/src/actions/cards";
import type { PhotoOffer } from "@/src/rules/profile";
import { usePhotoFetch } from "./usePhotoFetch";

const TALLEST = 330;
const NARROWEST = 240;

type GestureProps = ComponentProps<typeof PhotoGesture>;

/** A `PhotoGesture` sized for a profile. */
export function ProfilePhoto({
	photo: { blur, width, height },
	...gesture
}: Omit<GestureProps, "shape" | "blur" | "style"> & {
	photo: Pick<PhotoOffer, "blur" | "width" | "height">;
}): ReactElement {
	const shape = width / height;
	return (
		<Column gap="xs" centered>
			<PhotoGesture
				{...gesture}
				blur={base64.encode(blur)}
				shape={shape}
				style={{ maxWidth: Math.max(NARROWEST, TALLEST * shape) }}
			/>
		</Column>
	);
}

interface TheirPhotoProps {
	name: string;
	owner: PhotoOwner;
}

function FetchedPhoto({
	name,
	owner,
	offer,
}: TheirPhotoProps & { offer: PhotoOffer }): ReactElement {
	return (
		<ProfilePhoto
			photo={offer}
			labels={labelsForPhotoOf(name)}
			{...usePhotoFetch(owner)}
		/>
	);
}

/** Draws nothing if no photo is offered, but says so if it is withdrawn while on screen. */
export function TheirPhoto({
	offer,
	...whose
}: TheirPhotoProps & { offer: PhotoOffer | null }): ReactElement | null {
	const [offered, setOffered] = useState(false);
	if (offer && !offered) setOffered(true);
	const withdrawn = t`The photo is no longer shared.`;
	useAnnouncement(offered && !offer ? withdrawn : null);
	if (offer)
		return (
			<FetchedPhoto key={bytesToHex(offer.sha256)} offer={offer} {...whose} />
		);
	return offered ? <NoticeStrip icon={ImageOff} text={withdrawn} /> : null;
}
