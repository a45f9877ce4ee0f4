import type { Cast } from "@/sim/tour";
import type { World } from "@/sim/world";
import type { Random } from "@/src/platform/node/random";

/** A fresh world, in which the user's phone takes the inputs. */
export interface Round extends Cast {
	world: World;
	random: Random;
}

/** By name. Each tries one new input, says whether it was accepted, and throws on a fault. */
export type Targets = Record<string, () => boolean | Promise<boolean>>;
