import { usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { listRunningSeekers } from "@/src/stores/find";
import { getTransfer } from "@/src/stores/transfers";
import { PhotoViewer } from "./photo-viewer";
import { closeViewer, viewedPhoto } from "./viewed-photo";

function CloseWhenErased({ file }: { file: string }): null {
	const erased = useQuery(getTransfer, file) === null;
	useEffect(() => {
		if (erased) closeViewer();
	}, [erased]);
	return null;
}

/** Stands above the screens, so that the viewer stays open when new messages push its photo out of the list. */
export function PhotoViewerHost(): ReactElement | null {
	const photo = useWatch(viewedPhoto);
	const { foreground } = usePhone().platform;
	const path = usePathname();
	// The viewer would cover the Stop button of a search or a ring.
	const searches = useQuery(listRunningSeekers)
		?.map(({ ring }) => ring)
		.join();
	useEffect(() => closeViewer, [path, searches]);
	useEffect(() => foreground.watch(closeViewer), [foreground]);
	return (
		photo && (
			<>
				<PhotoViewer {...photo} />
				{photo.file && <CloseWhenErased file={photo.file} />}
			</>
		)
	);
}
