export const SPACE = {
	xs: 4,
	sm: 8,
	md: 12,
	lg: 16,
	card: 18,
	xl: 24,
} as const;

export const RADIUS = { strip: 16, bubble: 24, card: 26, pill: 999 } as const;

export const SIZE = {
	/** The least that anything tappable measures. */
	target: 44,
	control: 48,
	/** Content stops growing here on tablets. */
	column: 640,
} as const;
