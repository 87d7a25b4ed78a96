import { act, screen, userEvent } from "@testing-library/react-native";
import { launchApp, startServer } from "../../../test/launchApp";

const SAM = { email: "sam@example.com", password: "correct horse battery" };

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

const fillIn = async ({ email, password }) => {
  if (email) await userEvent.paste(await screen.findByLabelText("E-mail address"), email);
  await userEvent.paste(await screen.findByLabelText("Password"), password);
};

test("signing in, by way of registering, returns to the screen that asked for it", async () => {
  const server = await startServer();
  const { plots } = await server.make.development();
  const app = await launchApp(server, `/plots/${plots[0].id}`);
  await act(async () => app.require("services/navigationRef").navigationRef.navigate("SignIn"));

  await fillIn(SAM);
  await press("Sign in");
  await screen.findByText("That e-mail address and password do not match.");
  await press("Create an account");
  await screen.findByRole("button", { name: "Create account" });
  await fillIn({ password: SAM.password });
  await press("Create account");

  await screen.findByText("Your account is ready");
  expect(await screen.findByRole("button", { name: "Arrange a viewing" })).toBeOnTheScreen();
});

test("the eye shows the password, and a taken address is named beside its field", async () => {
  const server = await startServer();
  await server.guest.post("/auth/register", SAM);
  await launchApp(server, "/register");
  await fillIn(SAM);

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  await press("Show password");
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);

  await press("Create account");
  expect(await screen.findByText(/already an account for this address/)).toBeOnTheScreen();
});

test("signing in with no signal says so, and keeps what was typed", async () => {
  const app = await launchApp(await startServer(), "/sign-in");
  await fillIn(SAM);
  await app.goOffline();
  await press("Sign in");
  await screen.findByText(/can’t reach the server/);
  expect(screen.getByLabelText("Password")).toHaveDisplayValue(SAM.password);
});

test("a wrong reset code is refused beside its field", async () => {
  const server = await startServer({ settings: { smtpUrl: "smtp://127.0.0.1" } });
  await launchApp(server, "/forgot-password");
  await userEvent.paste(await screen.findByLabelText("E-mail address"), SAM.email);
  await press("I already have a code");
  await userEvent.paste(await screen.findByLabelText("Code"), "ABCD2345");
  expect(screen.queryByText(/on its way/)).toBeNull();
  await userEvent.paste(screen.getByLabelText("New password"), SAM.password);
  await press("Change password");
  expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
});

test("Account shows the last sync, marks sample data and leads to the privacy notice", async () => {
  await launchApp(await startServer({ settings: { isSample: true } }), "/account");
  await screen.findByText(/\d\d:\d\d$/);
  await screen.findByText("Sample data");
  await press("Privacy notice");
  expect(await screen.findByText("Deleting your account")).toBeOnTheScreen();
});

test("deleting needs a yes and an answer from the server", async () => {
  const server = await startServer();
  const buyer = await server.make.buyer();
  await launchApp(server, "/account", { signedInAs: buyer });
  const tokenStatus = async () => (await buyer.post("/auth/renew")).status;

  await press("Delete account");
  await press("Cancel");
  await server.faults.add({ method: "DELETE", drop: true, times: 1 });
  await press("Delete account");
  await press("Delete my account");
  await screen.findByText("We couldn’t delete your account");
  expect(await tokenStatus()).toBe(200);

  await press("Delete account");
  await press("Delete my account");
  await screen.findByText("Guest");
  expect(await tokenStatus()).toBe(401);
});

test("the last editor is warned before deleting their account", async () => {
  const server = await startServer();
  await server.make.development();
  await launchApp(server, "/account", { signedInAs: await server.make.editor() });
  await press("Delete account");
  await screen.findByText(/^You are the last editor\./);
  await press("Cancel");

  await server.make.editor({ developmentIds: [] });
  await press("Delete account");
  expect(await screen.findByText(/^You are the only editor of Larkfield Rise\./)).toBeOnTheScreen();
});

test("a refused token drops to guest mode, and says so", async () => {
  const server = await startServer();
  const buyer = await server.make.buyer();
  const app = await launchApp(server, "/account", { signedInAs: buyer });
  await screen.findByText(buyer.authSubject);
  await buyer.delete("/auth/session");

  await app.restart();

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.getByText("You’ve been signed out")).toBeOnTheScreen();
});

test("signing out asks first when it would lose changes to favourites", async () => {
  const server = await startServer();
  const { plots } = await server.make.development();
  const app = await launchApp(server, "/account", { signedInAs: await server.make.buyer() });
  await server.faults.add({ path: "/favourites", drop: true });
  await act(() => app.require("services/favourites/editFavourites").savePlot(plots[0]));

  await press("Sign out");
  await press("Stay signed in");
  await press("Sign out");
  await press("Sign out anyway");

  expect(await screen.findByText("Guest")).toBeOnTheScreen();
});
