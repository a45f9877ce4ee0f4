import { describeTransport } from "../contract";
import { createRig, IPHONE, TROUBLESOME } from "./rig";

describeTransport("Bluetooth between Android phones", () =>
	createRig(() => ({})),
);
describeTransport("Bluetooth between iPhones", () => createRig(() => IPHONE));
describeTransport("Bluetooth on stacks that misbehave", () =>
	createRig(() => TROUBLESOME),
);
describeTransport("Bluetooth from a locked iPhone, unseen by Android", () => {
	const rig = createRig((name) => (name === "a" ? IPHONE : {}));
	rig.handset("a").foreground.set(false);
	return rig;
});
