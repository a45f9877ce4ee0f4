export { MutedAuthors as default } from "@/components/help/muted-authors";
