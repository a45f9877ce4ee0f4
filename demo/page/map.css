.map {
	position: relative;
	container-type: inline-size;
	overflow: clip;
	border-radius: 16px;
	background:
		radial-gradient(var(--line) 1px, transparent 1.5px) center / 16px 16px,
		var(--background);
	user-select: none;
}

.map svg {
	display: block;
}

.map text {
	fill: var(--muted);
	stroke: var(--background);
	stroke-width: 1.6;
	stroke-linejoin: round;
	paint-order: stroke;
	font-size: 2.4px;
	text-anchor: middle;
	dominant-baseline: central;
}

.span line {
	stroke: var(--muted);
	stroke-width: 0.15;
	stroke-dasharray: 0.4 0.9;
}

.linked line {
	stroke: var(--text);
	stroke-width: 0.3;
	stroke-dasharray: none;
}

.frames circle {
	fill: var(--verified);
	opacity: 0;
}

.traffic {
	font-variant-numeric: tabular-nums;
}

.marker {
	position: absolute;
	width: 44px;
	padding: 0;
	background: none;
	translate: -50% -50%;
	cursor: grab;
	touch-action: none;
}

.marker > * {
	position: absolute;
	top: 50%;
	left: 50%;
	translate: -50% -50%;
	pointer-events: none;
}

.facing {
	width: 12px;
	height: 44px;
	background: var(--text);
	clip-path: polygon(50% 0, 100% 6px, 0 6px);
}

.reach {
	display: none;
	aspect-ratio: 1;
	border: 1px dashed var(--muted);
	border-radius: 50%;
	background: color-mix(in srgb, var(--text) 5%, transparent);
}

.marker:is(:hover, :focus-visible) .reach {
	display: block;
}
