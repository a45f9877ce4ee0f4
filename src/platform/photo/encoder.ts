export const CANNOT_ENCODE =
	"The photo could not be prepared. Check that the phone has free space, then try again.";

/** A phone's encoder is native, and takes a picture at any size. */
export async function fitForEncoder(
	uri: string,
	_edge: number,
): Promise<string> {
	return uri;
}
