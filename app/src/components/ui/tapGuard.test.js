import { fireEvent, render, screen } from "@testing-library/react-native";
import List from "../lists/List";
import Touchable from "./Touchable";

let now = 0;
const pressed = [];

beforeEach(() => {
  now += 10_000;
  pressed.length = 0;
  jest.spyOn(performance, "now").mockImplementation(() => now);
});

afterEach(() => performance.now.mockRestore());

const control = (name, props) => (
  <Touchable aria-label={name} onPress={() => pressed.push(name)} {...props} />
);

/** `view` stands for the native view that was hit. */
const tap = (name, { after = 150, pageY = 200, view = name } = {}) => {
  now += after;
  const event = { nativeEvent: { pageX: 300, pageY }, currentTarget: view };
  fireEvent.press(screen.getByLabelText(name), event);
};

const renderTwo = (props) =>
  render(
    <>
      {control("first", props)}
      {control("second", props)}
    </>,
  );

test("a control that has come under the finger ignores the second tap, and takes a later one", () => {
  renderTwo();
  tap("first");
  tap("second", { pageY: 210 });
  expect(pressed).toEqual(["first"]);
  tap("second", { after: 400 });
  expect(pressed).toEqual(["first", "second"]);
});

test("quick taps count on one control, on a neighbour, and from a screen reader", () => {
  renderTwo();
  tap("first");
  tap("first");
  tap("second", { pageY: 244 });
  fireEvent.press(screen.getByLabelText("first"), { nativeEvent: {} });
  expect(pressed).toEqual(["first", "first", "second", "first"]);
});

test("controls that share a tapId count as one", () => {
  renderTwo({ tapId: "back" });
  tap("first");
  tap("second");
  expect(pressed).toEqual(["first", "second"]);
});

test("a row that moves up late, even into the same view, ignores the tap meant for the one before", () => {
  const listOf = (rows) => <List data={rows} renderItem={({ item }) => control(item)} />;
  render(listOf(["first", "second"]));
  tap("first", { view: "recycled" });
  now += 2000;
  screen.rerender(listOf(["second"]));
  tap("second", { view: "recycled" });
  expect(pressed).toEqual(["first"]);
});
