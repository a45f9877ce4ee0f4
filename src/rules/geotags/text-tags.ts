import { textOf } from "./bytes";

const SPACE = 0x20;
const COORDINATE_NAME = /GPSL|latitude/i;
// The start of an IPTC record that names a place, city, province or country.
const IPTC_PLACES = [26, 27, 90, 92, 95, 100, 101].map((record) =>
	String.fromCharCode(0x1c, 2, record, 0),
);

/** An element that is never closed runs to the end, so that a packet cut short gives nothing away. */
const element = (name: string): string =>
	`<(${name})(?:\\s[^<>]*/>|[\\s>][^]*?(?:</\\1\\s*>|$))`;

/** Matches whole XMP properties with these names, whether written as attributes or as elements. */
function properties(...names: string[]): RegExp {
	const name = `(?!xmlns:)[\\w-]{1,40}:(?:${names.join("|")})`;
	return new RegExp(
		`\\s${name}\\s*=\\s*(?:"[^"]*"|'[^']*')|${element(name)}`,
		"gi",
	);
}

// DJI's drones write "Longtitude".
const PLACES = properties(
	"\\w{0,40}(?:gps(?!version)|latitude|longt?itude|altitude|location|country)\\w{0,40}",
	"city",
	"(?:province)?state",
);
const NOTES_AND_THUMBNAILS = properties("usercomment", "image", "data");
const CAPTION = new RegExp(element("dc:description"), "g");

/** Zeroes a block that is not needed to draw the picture. True if it named a place. */
export function wipeNote(note: Uint8Array): boolean {
	const text = textOf(note);
	note.fill(0);
	return (
		COORDINATE_NAME.test(text) ||
		IPTC_PLACES.some((start) => text.includes(start))
	);
}

/** Blanks the places in an XMP packet. The rest stays, as HDR pictures and panoramas need it. */
export function scrubXmp(packet: Uint8Array): boolean {
	function blank(pattern: RegExp): boolean {
		const matches = [...textOf(packet).matchAll(pattern)];
		for (const { index, 0: property } of matches)
			packet.fill(SPACE, index, index + property.length);
		return matches.length > 0;
	}
	const found = COORDINATE_NAME.test(textOf(packet));
	const blanked = blank(PLACES);
	blank(NOTES_AND_THUMBNAILS);
	blank(CAPTION);
	if (COORDINATE_NAME.test(textOf(packet))) packet.fill(SPACE);
	return found || blanked;
}
