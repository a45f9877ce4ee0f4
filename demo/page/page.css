@font-face {
	font-family: Inter;
	font-weight: 700;
	src: url("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf");
}

:root {
	color-scheme: light dark;
	background: var(--background);
	color: var(--text);
	font:
		15px / 1.4 system-ui,
		sans-serif;
}

* {
	box-sizing: border-box;
	min-width: 0;
	margin: 0;
	padding: 0;
	border: 0;
}

:focus-visible {
	outline: 2px solid var(--text);
	outline-offset: 2px;
}

h1 {
	font:
		700 28px / 44px Inter,
		sans-serif;
	letter-spacing: -0.03em;
}

h1 svg {
	width: 24px;
	margin: 0 10px -2px 0;
}

p {
	color: var(--muted);
}

strong {
	color: var(--text);
	font-weight: 600;
}

button {
	min-height: 44px;
	padding: 0 18px;
	border-radius: 22px;
	background: var(--button, var(--card));
	color: inherit;
	font: inherit;
	font-weight: 600;
	cursor: pointer;
}

button:hover {
	opacity: 0.85;
}

button:active {
	opacity: 0.6;
}

.primary,
.choices [aria-pressed="true"] {
	background: var(--text);
	color: var(--background);
}

.danger {
	color: var(--danger);
}

.label {
	margin-bottom: 6px;
	color: var(--muted);
	font-size: 12px;
	font-weight: 600;
	letter-spacing: 0.04em;
	text-transform: uppercase;
}

.letter {
	display: grid;
	place-items: center;
	width: 28px;
	height: 28px;
	border-radius: 50%;
	background: var(--text);
	color: var(--background);
	font:
		700 14px Inter,
		sans-serif;
}

.spoken {
	position: absolute;
	top: 0;
	clip-path: inset(50%);
}

.choices {
	display: flex;
	gap: 6px;
}

.choices button {
	flex: 1;
	padding: 0;
	font-size: 13px;
}

.stage {
	display: flex;
	justify-content: center;
	gap: 20px;
	padding: 12px 16px;
}

.side {
	display: grid;
	flex: 1 0 250px;
	align-content: start;
	gap: 12px;
	max-width: 340px;
}

.side header,
.quick-start {
	display: grid;
	gap: 8px;
}

h1 + p {
	font-size: 14px;
}

.quick-start button {
	font-size: 15px;
}

.quick-start p {
	font-size: 13px;
}

[aria-disabled="true"] {
	opacity: 0.6;
}

.card {
	--button: var(--background);
	display: grid;
	align-content: start;
	gap: 12px;
	padding: 14px;
	border-radius: 26px;
	background: var(--card);
	font-size: 13px;
}

.phones {
	display: flex;
	justify-content: safe center;
	gap: 12px;
	overflow-x: auto;
	zoom: var(--zoom, 1);
}

.explanation {
	display: grid;
	place-content: center;
	min-height: 100vh;
	padding: 24px;
	text-align: center;
}

@media (width >= 1600px) {
	.stage,
	.phones {
		gap: 28px;
	}
}

/* Smaller windows shrink the phones, so that all three stay in view. */
@media (1120px <= width < 1460px) {
	.phones {
		--zoom: 0.92;
	}
}

@media (1120px <= width < 1366px) {
	.phones {
		--zoom: 0.84;
	}
}

@media (1120px <= width < 1280px) {
	.phones {
		--zoom: 0.7;
	}
}

@media (width < 420px) {
	.phones {
		margin-inline: -16px;
	}
}

@media (width < 1120px) {
	.stage {
		flex-direction: column;
	}

	.side {
		flex: none;
		grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
		align-items: start;
		max-width: none;
	}
}
