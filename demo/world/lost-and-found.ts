import { SECOND } from "@/src/lib/durations";
import type { Notice } from "@/src/platform/types";
import { getContact } from "@/src/stores/contacts";
import { getSearch } from "@/src/stores/find";
import type { DemoPhone } from "./demo-phone";
import { metresBetween, type Spot } from "./ground";
import { addInPerson, idOf, setUp, waitFor } from "./people";
import { startAfresh } from "./three-people";
import type { World } from "./world";

/** Ben is out of everyone's range, and Cleo stands by Ana. */
const LOST = { A: { x: 4, y: 36 }, B: { x: 56, y: 4 }, C: { x: 14, y: 34 } };
/** In Ben's range, and out of Ana's. */
const CLEO_STOPS = { x: 56, y: 36 };
const ANA_MEETS_CLEO = { x: 24, y: 36 };
const ANA_ARRIVES = { x: 53, y: 6 };
/** Faster than life, but slow enough for the level to follow. */
const METRES_A_SECOND = 6;
const STEP_TAKES = 200;
const READING_TAKES = 3 * SECOND;

function pause(ms: number): Promise<void> {
	return new Promise((resume) => setTimeout(resume, ms));
}

async function walk({ switches }: DemoPhone, to: Spot): Promise<void> {
	const from = switches.get().spot;
	const steps = Math.ceil(
		((metresBetween(from, to) / METRES_A_SECOND) * SECOND) / STEP_TAKES,
	);
	for (let step = 1; step <= steps; step++) {
		const along = (axis: keyof Spot): number =>
			from[axis] + ((to[axis] - from[axis]) * step) / steps;
		switches.update({ spot: { x: along("x"), y: along("y") } });
		await pause(STEP_TAKES);
	}
}

function noticeOn({ tray }: DemoPhone, kind: Notice["kind"]): Promise<Notice> {
	return waitFor(`a notification of kind ${kind}`, async () =>
		tray.shown.get().find((notice) => notice.kind === kind),
	);
}

async function openNotice(
	phone: DemoPhone,
	kind: Notice["kind"],
): Promise<void> {
	const notice = await noticeOn(phone, kind);
	await pause(READING_TAKES / 2);
	phone.activity.update({ screen: "app" });
	phone.tray.respond(notice, "open");
}

/** Ana finds Ben. The scene only walks the phones about and does what their owners would tap. */
export async function playLostAndFound(
	world: World,
	narrate: (line: string) => void,
): Promise<void> {
	const [anas, bens, cleos] = world.phones;
	await startAfresh(world);
	const [ana, ben] = await Promise.all([
		setUp(anas, "Ana"),
		setUp(bens, "Ben", 13),
		setUp(cleos, "Cleo"),
	]);
	await addInPerson(ana, ben);
	await ben.actions.setFindAllowed(ben.phone(), idOf(ana), true);
	const { storage, find, nearby } = ana.phone();
	await waitFor(
		"Ben's permission",
		async () =>
			(await storage.transact((tx) => getContact(tx, idOf(ben))))
				?.findAllowedByThem,
	);

	narrate(
		"Ben, 13, is lost, and his phone is in his pocket. Ana starts a search, and puts hers away too.",
	);
	world.arrange(LOST);
	bens.activity.update({ screen: "locked" });
	await waitFor("Ben to be out of range", async () =>
		nearby.get().every(({ contactId }) => !contactId),
	);
	await ana.actions.startSearch(ana.phone(), idOf(ben));
	ana.open(`/find/${idOf(ben)}`);
	await pause(READING_TAKES);
	anas.activity.update({ screen: "locked" });

	narrate(
		"Cleo is a stranger. Without her knowing, her phone carries the news to Ben.",
	);
	await walk(cleos, CLEO_STOPS);
	await noticeOn(bens, "search");

	narrate(
		"Ana walks on. Once Cleo’s phone joins the two, Ben is told, and then Ana’s phone sounds.",
	);
	await walk(anas, ANA_MEETS_CLEO);
	await openNotice(anas, "alert");
	await pause(READING_TAKES);

	narrate("In range, the glow grows as she gets nearer.");
	await walk(anas, ANA_ARRIVES);
	await waitFor(
		"Near",
		async () => find.seeking.tracking.get().get(idOf(ben))?.level === "near",
	);

	narrate("She rings his phone, and he taps “I’m here”.");
	await ana.actions.setRinging(ana.phone(), idOf(ben), true);
	await openNotice(bens, "ring");
	await pause(READING_TAKES);
	await ben.actions.answerSeeker(ben.phone(), idOf(ana));
	await waitFor(
		"Ben's answer",
		async () =>
			(await storage.transact((tx) => getSearch(tx, idOf(ben))))?.answeredAt,
	);
}
