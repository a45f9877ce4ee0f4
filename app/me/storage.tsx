export { StorageUse as default } from "@/components/me/storage-use";
