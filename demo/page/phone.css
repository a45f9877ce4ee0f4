.phone {
	display: grid;
	flex: none;
	grid-template-columns: min-content;
	align-content: start;
	gap: 8px;
}

.tools {
	display: flex;
	align-items: center;
	gap: 4px;
	padding: 0 14px;
}

.tools h2 {
	margin-right: auto;
}

.tool {
	display: grid;
	flex: none;
	place-items: center;
	width: 44px;
	padding: 0;
	outline-offset: -2px;
	background: none;
	color: var(--muted);
}

.tool[aria-pressed="true"] {
	background: var(--card);
	color: var(--text);
}

.tool svg {
	width: 19px;
}

.case {
	width: max-content;
	overflow: clip;
	border: 6px solid light-dark(var(--text), var(--line));
	border-radius: 38px;
}

.case.ringing {
	border-color: var(--danger);
}

.system-bar {
	display: flex;
	align-items: center;
	gap: 6px;
	height: 32px;
	padding: 4px 22px 0;
	font-size: 12px;
	font-weight: 600;
}

.system-bar output {
	margin-left: auto;
}

.system-bar svg {
	width: 14px;
}

.ring {
	padding: 2px 8px;
	border-radius: 10px;
	background: var(--danger);
	color: var(--background);
}

/* Short enough to leave the first notification in view. */
.glass {
	position: relative;
	max-height: max(548px, 100vh / var(--zoom, 1) - 190px);
}

.glass iframe,
.cover {
	position: absolute;
	width: 100%;
	height: 100%;
}

.cover {
	display: grid;
	align-content: center;
	gap: 12px;
	padding: 12px 18px;
	overflow-y: auto;
	background: var(--background);
}

.cover h3 {
	font-size: 24px;
}

.locked {
	justify-items: center;
}

.dimmed {
	background: #0008;
	box-shadow: 0 0 0 50px #0008;
}

.prompt {
	--button: var(--background);
	margin: 0 14px;
	padding: 18px;
	border-radius: 26px;
	background: var(--card);
	text-align: center;
}

.prompt h3 {
	margin-bottom: 16px;
	font-size: 17px;
}

.settings {
	align-content: start;
}

.settings header,
.settings label {
	display: flex;
	align-items: center;
	justify-content: space-between;
	min-height: 44px;
}

.settings label + label {
	border-top: 1px solid var(--card);
}

.settings select,
.settings [type="range"] {
	height: 44px;
	background: var(--background);
	color: inherit;
	font: inherit;
	text-align: right;
	accent-color: var(--text);
}

.settings [role="switch"] {
	width: 46px;
	height: 28px;
	border-radius: 14px;
	background:
		radial-gradient(var(--background) 10.5px, transparent 11.5px) left / 28px
		no-repeat,
		var(--muted);
	appearance: none;
	cursor: pointer;
}

.settings [role="switch"]:checked {
	background-color: var(--verified);
	background-position: right;
}

.notices {
	display: grid;
	gap: 6px;
	contain: inline-size;
}

.notices li {
	--button: var(--background);
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 4px;
	padding: 8px;
	border-radius: 26px;
	background: var(--card);
	font-size: 13px;
}

.notices .words {
	display: grid;
	flex: 1 1 80%;
	align-content: center;
	padding: 0 10px;
	background: none;
	font-weight: 400;
	text-align: start;
	overflow-wrap: anywhere;
}

.words span {
	overflow: hidden;
	color: var(--muted);
	text-overflow: ellipsis;
	white-space: nowrap;
}
