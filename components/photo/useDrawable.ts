import { useEffect, useState } from "react";
import { usePhone } from "@/hooks/usePhone";
import { type DrawablePicture, drawablePicture } from "@/src/api/media";

/** Undefined with no file or while it is checked, and null if it is unsafe to draw. */
export function useDrawable(
	file: string | null,
): DrawablePicture | null | undefined {
	const phone = usePhone();
	const [picture, setPicture] = useState<DrawablePicture | null>();
	useEffect(() => {
		if (!file) return;
		let current = true;
		void phone
			.call(drawablePicture, file)
			.catch(() => null)
			.then((checked) => current && setPicture(checked));
		return () => {
			current = false;
			setPicture(undefined);
		};
	}, [phone, file]);
	return file ? picture : undefined;
}
