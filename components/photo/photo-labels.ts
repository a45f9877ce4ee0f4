import { t } from "@lingui/core/macro";
/** What a screen reader says for a photo, and for its button in each state. */
export interface PhotoLabels {
	photo: string;
	show: string;
	open: string;
	hide: string;
	cancel: string;
	close: string;
}

export function labelsForOwnPhoto(): PhotoLabels {
	return {
		photo: t`Photo of you`,
		show: t`Show photo of you`,
		open: t`Open photo of you`,
		hide: t`Hide photo of you`,
		cancel: t`Cancel photo of you`,
		close: t`Close photo of you`,
	};
}

export function labelsForPhotoOf(name: string): PhotoLabels {
	return {
		photo: t`Photo of ${name}`,
		show: t`Show photo of ${name}`,
		open: t`Open photo of ${name}`,
		hide: t`Hide photo of ${name}`,
		cancel: t`Cancel photo of ${name}`,
		close: t`Close photo of ${name}`,
	};
}

export function labelsForPhotoFrom(name: string): PhotoLabels {
	return {
		photo: t`Photo from ${name}`,
		show: t`Show photo from ${name}`,
		open: t`Open photo from ${name}`,
		hide: t`Hide photo from ${name}`,
		cancel: t`Cancel photo from ${name}`,
		close: t`Close photo from ${name}`,
	};
}

export function labelsForPhotoFromUnknown(): PhotoLabels {
	return {
		photo: t`Photo that was sent to you`,
		show: t`Show photo that was sent to you`,
		open: t`Open photo that was sent to you`,
		hide: t`Hide photo that was sent to you`,
		cancel: t`Cancel photo that was sent to you`,
		close: t`Close photo that was sent to you`,
	};
}
