import { ukDay } from "@new-homes/domain/formats/ukTime";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { launchEditor, press } from "../../../test/editor";

const openInbox = async (count) => {
  const launch = await launchEditor(() => "");
  for (let number = 1; number <= count; number++) {
    const { status } = await launch.server.guest.post("/viewing-requests", {
      developmentId: launch.development.id,
      name: `Buyer ${number}`,
      phone: `07700 900${100 + number}`,
      preferredDate: ukDay(Date.now() + 86_400_000),
      message: "",
    });
    expect(status).toBe(201);
  }
  await press(/^Viewing requests/);
  return launch;
};

test("a request is called and marked, and the count of new ones follows", async () => {
  await openInbox(1);
  await screen.findByRole("tab", { name: "Editor, 1 new" });

  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  await press("Call 07700 900101");
  expect(openURL).toHaveBeenCalledWith("tel:+447700900101");

  const [, onCard] = screen.getAllByRole("radio", { name: "Contacted" });
  await userEvent.press(onCard);
  expect(await screen.findByRole("tab", { name: "Editor" })).toBeOnTheScreen();
});

test("older requests are fetched a page at a time, newest first", async () => {
  const { app } = await openInbox(31);
  await screen.findByText("Buyer 31");
  const queryClient = app.require("services/api/queryClient").default;
  const pageSizes = () =>
    queryClient.getQueryData(["editor", "inbox", null]).pages.map((page) => page.requests.length);
  expect(pageSizes()).toEqual([30]);

  await press("Show older requests");

  await waitFor(() => expect(screen.queryByText("Show older requests")).toBeNull());
  expect(pageSizes()).toEqual([30, 1]);
});

test("nothing that the Editor shows is stored on the device, or kept after signing out", async () => {
  const { app } = await openInbox(1);
  await screen.findByText("Buyer 1");
  const queryClient = app.require("services/api/queryClient").default;
  const held = () =>
    queryClient.getQueriesData({ queryKey: ["editor"] }).filter(([, data]) => data);
  expect(held()).not.toEqual([]);

  await app.require("services/session/session").signOut();

  await screen.findByText("For sales editors");
  await waitFor(() => expect(held()).toEqual([]));
  expect(screen.queryByRole("tab", { name: /^Editor/ })).toBeNull();
  expect(JSON.stringify(app.device.writes)).toContain("state:session");
  expect(JSON.stringify([...app.device.storage])).not.toContain("Buyer 1");
});
