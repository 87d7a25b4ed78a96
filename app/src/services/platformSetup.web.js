import interFile from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";

// One small variable font stands in for the phone's four. Text shows before it arrives.
document.fonts.add(
  new FontFace("Inter", `url("${Asset.fromModule(interFile).uri}")`, {
    weight: "100 900",
    display: "swap",
  }),
);
