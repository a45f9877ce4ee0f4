export { SavedReports as default } from "@/components/safety/saved-reports";
