import { StyleSheet } from "react-native";

const COLUMN = { display: "flex", flexDirection: "column" };

/** A view with only a style. react-native-web's is too slow to restyle by the hundred. */
const PlainBox = ({ style, testID, children }) => (
  <div data-testid={testID} style={StyleSheet.flatten([COLUMN, style])}>
    {children}
  </div>
);

export default PlainBox;
