declare module "fold-to-ascii" {
	const folder: {
		/** Replaces each character that has an ASCII form, and keeps the rest. */
		foldMaintaining(text: string): string;
	};
	export default folder;
}
