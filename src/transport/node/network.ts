import { connect, createServer } from "node:net";
import { socketsOver } from "@/src/transport/wifi/tcp";
import type { Network } from "@/src/transport/wifi/types";

const noHotspots = (): Promise<never> =>
	Promise.reject(new Error("Node has no hotspots"));

/** Real TCP. Its one address is 127.0.0.1, so nothing else is ever bound or dialled. */
export const loopbackNetwork: Network = {
	...socketsOver({ connect, createServer }),
	needs: { share: [], host: [], join: [] },
	survey: async () => ({
		switchedOn: true,
		canHost: false,
		addresses: [{ address: "127.0.0.1", prefixLength: 32 }],
	}),
	host: noHotspots,
	join: noHotspots,
};
