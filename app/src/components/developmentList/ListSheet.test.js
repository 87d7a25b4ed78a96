import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";
import { launchApp, startServer } from "../../../test/launchApp";
import { setScreenReader } from "../../../test/screenReader";
import { canSheetScroll, layOutSheet } from "../../../test/sheets";

const button = (name) => screen.findByRole("button", { name });
const pressSystemBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

const openMap = async () => {
  const server = await startServer();
  await server.make.development();
  await launchApp(server);
  await screen.findByTestId("development-row");
  await layOutSheet();
};

const raiseSheet = async () => {
  await openMap();
  await userEvent.press(await button("Show the whole list"));
  await button("Show the map");
};

test("the handle raises and lowers the sheet", async () => {
  await raiseSheet();
  await userEvent.press(await button("Show the map"));
  expect(await button("Show the whole list")).toBeOnTheScreen();
});

test("a screen reader can scroll the list without raising the sheet", async () => {
  await openMap();
  expect(canSheetScroll()).toBe(false);
  await act(async () => setScreenReader(true));
  await waitFor(() => expect(canSheetScroll()).toBe(true));
});

if (Platform.OS === "android") {
  test("Back closes a development, then lowers the sheet, and only then leaves", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
    await raiseSheet();
    await userEvent.press(screen.getByTestId("development-row"));
    await screen.findByRole("tab", { name: "Site view" });

    await pressSystemBack();
    await button("Show the map");
    expect(screen.queryByRole("tab", { name: "Site view" })).toBeNull();

    await pressSystemBack();
    await button("Show the whole list");
    expect(exitApp).not.toHaveBeenCalled();

    await pressSystemBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
