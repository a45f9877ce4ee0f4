export { LanguageScreen as default } from "@/components/language/language-screen";
