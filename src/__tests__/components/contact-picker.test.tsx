import { screen } from "@testing-library/react-native";
import { fill, SMALL } from "@/bench/fill";
import { ContactPicker } from "@/components/people/contact-picker";
import { listContacts } from "@/src/stores/contacts";
import { hold } from "../support/hand";
import { openWorld, read } from "../support/scene";

test("someone chosen through the search stays in sight in a list too long to show whole", async () => {
	const world = openWorld();
	const a = await world.addPhone("A");
	await fill(a.phone, { ...SMALL, contacts: 60 });
	const last = (await read(a, listContacts)).at(-1);
	const step = hold(
		a,
		<ContactPicker
			label="Share with"
			chosen={[last.id]}
			onChange={jest.fn()}
		/>,
	);
	await step(() => world.run(0));
	expect(screen.getByText(last.name)).toBeTruthy();
	expect(screen.getAllByText(/^Person/)).toHaveLength(51);
});
