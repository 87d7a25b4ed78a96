import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import ErrorBoundary from "./ErrorBoundary";

test("a screen that throws offers a way back", async () => {
  // React and reportError both log the error that this test causes.
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) throw new Error("Broken");
    return <Text>Recovered</Text>;
  };
  render(
    <ErrorBoundary onLeave={() => (isBroken = false)}>
      <Fragile />
    </ErrorBoundary>,
  );

  await userEvent.press(screen.getByRole("button", { name: "Go back" }));
  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
