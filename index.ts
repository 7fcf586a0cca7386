import { createPhoneServices } from "@/services/phoneServices";
import { start } from "@/start";

start(createPhoneServices(process.env.EXPO_PUBLIC_API_URL));
