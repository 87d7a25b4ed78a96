import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import List from "./List";

const listOf = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test("a row's layout may be reported after the list has shrunk past it", async () => {
  render(listOf(["first", "second"]));
  let cell = await screen.findByText("second");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(["first"]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
