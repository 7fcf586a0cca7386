export { ImportScreen as default } from "@/components/welcome/ImportScreen";
