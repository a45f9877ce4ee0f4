import { plural, t } from "@lingui/core/macro";
import { formatSize } from "./format";

interface Oversize {
	sizeBytes: number;
	limitBytes: number;
}

export const attachmentRefusals = {
	fileTooLarge({ sizeBytes, limitBytes }: Oversize): string {
		const size = formatSize(sizeBytes);
		const limit = formatSize(limitBytes);
		return size === limit
			? t`This is just over ${size}, and the limit is ${limit}.`
			: t`This is ${size}, and the limit is ${limit}.`;
	},
	fileTooLargeForGroup({ sizeBytes, limitBytes }: Oversize): string {
		const size = formatSize(sizeBytes);
		const limit = formatSize(limitBytes);
		return size === limit
			? t`This is just over ${size}, and a group takes files of up to ${limit}. Send it in a private chat, over Wi-Fi.`
			: t`This is ${size}, and a group takes files of up to ${limit}. Send it in a private chat, over Wi-Fi.`;
	},
	notEnoughSpace: ({ lackingBytes }: { lackingBytes: number }) =>
		t`This phone needs ${{ size: formatSize(lackingBytes) }} more free space to send it.`,
	fileEmpty: () => t`This file is empty.`,
	tooManyFiles: ({ limit }: { limit: number }) =>
		plural(limit, {
			one: "You can send # file at a time. Send it, then add more.",
			other: "You can send # files at a time. Send these, then add more.",
		}),
	positionUnremovable: () =>
		t`This file may show where it was made, and the app can't remove that.`,
	fileUnreadable: () => t`That file couldn't be read.`,
	fileNotCopied: () =>
		t`The file could not be copied. Check that it still exists and that this phone has free space.`,
	fileNotOpened: () =>
		t`It couldn't be opened. Check that this phone has free space.`,
	microphoneFailed: () =>
		t`The microphone didn't start. A call or another app may be using it.`,
	recordingTooShort: () => t`That was too short, so nothing was sent.`,
	cameraFailed: () => t`The camera could not be opened.`,
	notAPicture: () =>
		t`That file is not a picture that this phone can open. Choose a photo, such as a JPEG or PNG.`,
	photoNotEncoded: () =>
		t`The photo could not be prepared. Check that the phone has free space, then try again.`,
	browserLacksWebP: () =>
		t`This browser cannot make WebP pictures. To add a photo, open the demo in Chrome or Firefox on a computer.`,
};

/** The notification of a file that is too large for Bluetooth. */
export function awaitsApprovalText(summary: string): string {
	return t`Approve Wi-Fi to get it. ${summary}`;
}
