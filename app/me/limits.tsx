export { PrivacyAndLimits as default } from "@/components/me/privacy-and-limits";
