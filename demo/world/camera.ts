import type { Unsubscribe } from "@/src/lib/watchable";
import type { DemoPhone } from "./demo-phone";

const SIDE = 640;
const CODE_SIDE = 480;
const FRAME_MS = 150;

/** The QR code on a phone's screen, as the app drew it. */
async function photographCode({
	activity,
}: DemoPhone): Promise<HTMLImageElement | null> {
	const { frame, screen } = activity.get();
	if (!frame || screen !== "app") return null;
	const codes = frame.document.querySelectorAll('[aria-label="QR code"] svg');
	const code = [...codes].findLast((drawn) => drawn.checkVisibility());
	if (!code) return null;
	const image = new Image();
	const svg = new XMLSerializer().serializeToString(code);
	image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
	await image.decode();
	return image;
}

function playWebcam(video: HTMLVideoElement, failed: () => void): Unsubscribe {
	const opening = navigator.mediaDevices.getUserMedia({ video: true });
	opening
		.then((stream) => {
			video.srcObject = stream;
			return video.play();
		})
		.catch(failed);
	return async () => {
		const stream = await opening.catch(() => null);
		for (const track of stream?.getTracks() ?? []) track.stop();
	};
}

/** Paints what the phone's camera sees. The app's own scanner has to read it. */
export function film(
	canvas: HTMLCanvasElement,
	{ activity }: DemoPhone,
	phones: readonly DemoPhone[],
): Unsubscribe {
	canvas.width = SIDE;
	canvas.height = SIDE;
	const pen = canvas.getContext("2d");
	const webcam = document.createElement("video");
	let stopWebcam: Unsubscribe | undefined;
	let caption = "";

	async function paint(): Promise<void> {
		const { camera } = activity.get();
		const subject = phones.find(({ letter }) => letter === camera);
		const code = subject && (await photographCode(subject));
		if (!pen) return;
		pen.fillStyle = "#1c1c1e";
		pen.fillRect(0, 0, SIDE, SIDE);
		if (code) {
			const inset = (SIDE - CODE_SIDE) / 2;
			pen.drawImage(code, inset, inset, CODE_SIDE, CODE_SIDE);
		} else if (camera === "webcam" && webcam.videoHeight > 0) {
			const width = (SIDE * webcam.videoWidth) / webcam.videoHeight;
			pen.drawImage(webcam, (SIDE - width) / 2, 0, width, SIDE);
		} else {
			pen.fillStyle = "#fff";
			pen.font = "30px system-ui";
			pen.textAlign = "center";
			pen.fillText(caption, SIDE / 2, SIDE / 2);
		}
	}

	const stopWatching = activity.watch(({ camera }) => {
		if (camera !== "webcam") {
			stopWebcam?.();
			stopWebcam = undefined;
			caption =
				camera === "nothing"
					? "Aim it with the buttons below"
					: `Phone ${camera} is showing no code`;
		} else if (!stopWebcam) {
			caption = "Waiting for the webcam";
			stopWebcam = playWebcam(webcam, () => {
				caption = "No webcam, or it was not allowed";
			});
		}
	});
	activity.update({ camera: "nothing" });
	const painting = setInterval(paint, FRAME_MS);

	return () => {
		clearInterval(painting);
		activity.update({ camera: null });
		stopWatching();
	};
}
