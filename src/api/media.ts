export { type DrawablePicture, drawablePicture } from "@/src/services/pictures";
export type { WifiState } from "@/src/services/wifi/attempt";
