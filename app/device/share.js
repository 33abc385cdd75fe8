import { shareAsync } from "expo-sharing";

export const share = {
  open: (uri) => shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" }),
};
