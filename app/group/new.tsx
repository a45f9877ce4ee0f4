export { NewGroupForm as default } from "@/components/groups/new-group-form";
