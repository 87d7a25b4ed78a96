import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { launchApp, startServer } from "../../../test/launchApp";
import { pickDate } from "../../../test/pickDate";

const NAME = "Siân O'Neill-Đặng";
const MESSAGE = "After 4 pm, please.";
const REQUESTS = { method: "POST", path: "/viewing-requests" };

const button = (name) => screen.getByRole("button", { name });
const press = (name) => userEvent.press(button(name));

const fillIn = async () => {
  await userEvent.paste(screen.getByLabelText("Your name"), NAME);
  await userEvent.paste(screen.getByLabelText("Phone number"), "07700900123");
  await pickDate("Preferred date", addDays(new Date(), 7));
  await userEvent.paste(screen.getByLabelText("Message (optional)"), MESSAGE);
  await waitFor(() => expect(button("Send")).toBeEnabled());
};

const openContact = async ({ isSignedIn, ...fields } = {}) => {
  const server = await startServer();
  const development = await server.make.development(fields);
  const editor = await server.make.editor();
  const buyer = isSignedIn ? await server.make.buyer() : undefined;
  const app = await launchApp(server, `/developments/${development.id}/contact`, {
    signedInAs: buyer,
  });
  await screen.findByText("Larkfield Rise sales suite");
  const inbox = async () => (await editor.get("/editor/viewing-requests")).body;
  return { server, development, app, buyer, inbox };
};

const sendOffline = async (app) => {
  await fillIn();
  await app.goOffline();
  await press("Send");
  await screen.findByText("Waiting to send");
};

test("Call and E-mail open the phone's own apps", async () => {
  const openURL = jest.spyOn(require("react-native").Linking, "openURL").mockResolvedValue();
  await openContact({ name: "Lark & Linnet" });
  await press("Call");
  await press("E-mail");
  expect(openURL.mock.calls).toEqual([
    ["tel:+441632960123"],
    ["mailto:larkfield@example.com?subject=Lark%20%26%20Linnet"],
  ]);
});

test("a wrong number disables Send, and a right one is sent and confirmed", async () => {
  const { buyer, inbox } = await openContact({ isSignedIn: true });
  await fillIn();
  await userEvent.paste(screen.getByLabelText("Phone number"), "12345");
  await screen.findByText(/^Enter a UK phone number/);
  expect(button("Send")).toBeDisabled();

  await userEvent.paste(screen.getByLabelText("Phone number"), "+44 7700 900123");
  await waitFor(() => expect(button("Send")).toBeEnabled());
  await press("Send");

  await screen.findByText("Request sent");
  expect(await inbox()).toMatchObject([{ name: NAME, phone: "+447700900123", userId: buyer.id }]);
});

test("a request arrives once, though replies are lost and the app is killed", async () => {
  const { server, app, inbox } = await openContact();
  const mend = await server.faults.add({ ...REQUESTS, loseReply: true });
  await fillIn();
  await press("Send");
  await screen.findByText("Waiting to send");

  await app.restart("/account");
  await screen.findByText("Waiting to send");
  await mend();

  await waitFor(() => expect(screen.queryByText("Waiting to send")).toBeNull());
  expect(await inbox()).toHaveLength(1);
});

test("a queued request still goes, as a guest's, when its sender's token is refused", async () => {
  const { app, buyer, inbox } = await openContact({ isSignedIn: true });
  await sendOffline(app);
  await buyer.delete("/auth/session");

  await app.goOnline();

  await screen.findByText("Request sent");
  expect(await inbox()).toMatchObject([{ name: NAME, userId: null }]);
});

test("a queued request that is refused comes back to the form, even after a restart", async () => {
  const { server, app, inbox } = await openContact();
  await sendOffline(app);
  await server.faults.add({ ...REQUESTS, status: 400, times: 1 });
  await app.goOnline();
  await screen.findByText("Request for Larkfield Rise not sent");
  await app.require("redux/store").confirmStored("outbox");

  await app.restart();
  await userEvent.press(await screen.findByRole("button", { name: "Review" }));
  expect(screen.getByLabelText("Message (optional)")).toHaveDisplayValue(MESSAGE);
  await waitFor(() => expect(button("Send")).toBeEnabled());
  await press("Send");

  await screen.findByText("Request sent");
  await press("Send another request");
  expect(screen.queryByText("Request not sent")).toBeNull();
  expect(await inbox()).toMatchObject([{ message: MESSAGE }]);
});

test("Account gives the words back when the development was withdrawn meanwhile", async () => {
  const { server, development, app } = await openContact();
  await sendOffline(app);
  await server.change.development(development.id, { status: "archived" });
  await app.goOnline();

  await userEvent.press(await screen.findByRole("button", { name: "See why" }));

  await screen.findByText("Larkfield Rise: The development is no longer listed.");
  expect(screen.getByText(new RegExp(MESSAGE))).toBeOnTheScreen();
  await press("Discard");
  expect(screen.queryByText("Request not sent")).toBeNull();
});

test("a request that cannot be stored is not confirmed, and stays in the form", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const { app, inbox } = await openContact();
  await fillIn();
  app.device.storageLimit = 0;

  await press("Send");

  await screen.findByText(/couldn’t save your request. Free some space/);
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue(NAME);
  expect(await inbox()).toEqual([]);
});

test("what was typed is still there after leaving the development", async () => {
  await openContact();
  await fillIn();
  await press("Back");
  await waitFor(() =>
    expect(screen.queryByLabelText("Your name", { includeHiddenElements: true })).toBeNull(),
  );

  await userEvent.press(await screen.findByRole("tab", { name: "Search" }));
  await userEvent.press(await screen.findByText("Plot 1 · The Alder"));
  await userEvent.press(await screen.findByRole("button", { name: "Arrange a viewing" }));

  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue(NAME);
});

describe("with two forms in the stack", () => {
  const names = () => screen.getAllByLabelText("Your name", { includeHiddenElements: true });

  const openSecond = async () => {
    const { app, development } = await openContact();
    await fillIn();
    const { navigationRef } = app.require("services/navigationRef");
    navigationRef.navigate("Plot", { plotId: development.plots[0].id });
    await userEvent.press(await screen.findByRole("button", { name: "Arrange a viewing" }));
    await waitFor(() => expect(names()).toHaveLength(2));
  };

  const backToFirst = async () => {
    await press("Back");
    await waitFor(() => expect(names()).toHaveLength(1));
    await press("Back");
    return screen.findByLabelText("Your name");
  };

  test("both show what was typed last", async () => {
    await openSecond();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue(NAME);
    await userEvent.paste(screen.getByLabelText("Your name"), "Sam Lee");

    expect(await backToFirst()).toHaveDisplayValue("Sam Lee");
    await waitFor(() => expect(button("Send")).toBeEnabled());
  });

  test("what one has sent is gone from the other", async () => {
    await openSecond();
    await fillIn();
    await press("Send");
    await screen.findByText("Request sent");
    await press("Send another request");

    expect(await backToFirst()).toHaveDisplayValue("");
  });
});

test("after signing out, neither a draft nor an open confirmation is left", async () => {
  const { app, development } = await openContact({ isSignedIn: true });
  await fillIn();
  await press("Send");
  await screen.findByText(/call you on 07700 900123/);
  const { navigationRef } = app.require("services/navigationRef");
  navigationRef.navigate("Plot", { plotId: development.plots[0].id });
  await userEvent.press(await screen.findByRole("button", { name: "Arrange a viewing" }));
  await userEvent.paste(await screen.findByLabelText("Your name"), NAME);

  await app.require("services/session/session").signOut();

  await waitFor(() => expect(screen.getByLabelText("Your name")).toHaveDisplayValue(""));
  expect(screen.queryByText(/07700 900123 to confirm/, { includeHiddenElements: true })).toBeNull();
});
