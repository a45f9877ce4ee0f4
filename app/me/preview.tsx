export { ProfilePreview as default } from "@/components/profile/preview";
