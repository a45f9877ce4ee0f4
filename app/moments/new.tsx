export { MomentForm as default } from "@/components/moments/moment-form";
