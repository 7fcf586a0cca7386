export { GuidedStart as default } from "@/components/welcome/GuidedStart";
