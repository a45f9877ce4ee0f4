export { CheckScreen as default } from "@/components/self-check/check-screen";
