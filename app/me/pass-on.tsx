export { PassOn as default } from "@/components/me/pass-on";
