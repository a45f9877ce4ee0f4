export { ModeSwitch as default } from "@/components/safety/mode-switch";
