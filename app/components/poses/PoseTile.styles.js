import { StyleSheet } from "react-native";
import { sizes } from "../../theme";

export const styles = StyleSheet.create({
  heart: { position: "absolute", right: 0, width: sizes.target, height: sizes.target },
});
