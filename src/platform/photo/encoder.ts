export const CANNOT_ENCODE = "photoNotEncoded";

/** A phone's encoder is native, and takes a picture at any size. */
export async function fitForEncoder(
	uri: string,
	_edge: number,
): Promise<string> {
	return uri;
}
