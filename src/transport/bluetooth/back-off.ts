/** The wait after so many failures in a row. */
export function backOff(failures: number, first: number, most: number): number {
	return Math.min(first * 2 ** Math.max(0, failures - 1), most);
}
