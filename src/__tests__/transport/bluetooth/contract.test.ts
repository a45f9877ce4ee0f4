import { IPHONE, TROUBLESOME } from "@/sim/phones/stack";
import { describeTransport } from "../contract";
import { createRig } from "./rig";

describeTransport("Bluetooth between Android phones", () =>
	createRig(() => ({})),
);
describeTransport("Bluetooth between iPhones", () => createRig(() => IPHONE));
describeTransport("Bluetooth on stacks that misbehave", () =>
	createRig(() => TROUBLESOME),
);
describeTransport("Bluetooth from a locked iPhone, unseen by Android", () => {
	const rig = createRig((name) => (name === "b" ? IPHONE : {}));
	rig.lock("b");
	return rig;
});
