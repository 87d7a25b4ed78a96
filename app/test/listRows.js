import { screen } from "@testing-library/react-native";

const indexOf = (node) => node.props.index ?? indexOf(node.parent);

/** A list's rows as they stand on screen. Recycled rows are out of order in the tree. */
export const listRows = (testId) =>
  screen
    .queryAllByTestId(testId, { includeHiddenElements: true })
    .sort((a, b) => indexOf(a) - indexOf(b));
