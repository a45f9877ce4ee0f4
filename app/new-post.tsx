export { PostForm as default } from "@/components/help/post-form";
