export type { CheckName, Outcome } from "@/src/services/self-check";
export type { Obstacle } from "@/src/services/self-check/steps";
