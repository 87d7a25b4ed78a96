import { screen, userEvent } from "@testing-library/react-native";
import { launchApp, startServer } from "../../../test/launchApp";

test("a development shows its offer and leads to a plot", async () => {
  const server = await startServer();
  const development = await server.make.development({ plots: [{}, { status: "reserved" }] });
  await server.make.offer(development);
  await launchApp(server, `/developments/${development.id}`);

  expect(await screen.findByText("From £450,000")).toBeOnTheScreen();
  expect(screen.getByText("1 available · 1 reserved")).toBeOnTheScreen();
  expect(screen.getByText("Stamp duty paid")).toBeOnTheScreen();

  await userEvent.press(await screen.findByText("Plot 2 · The Alder"));
  expect(await screen.findByRole("button", { name: "Arrange a viewing" })).toBeOnTheScreen();
});

test("acceptance check 11: selling the last plot leaves Register interest", async () => {
  const server = await startServer();
  const { id, plots } = await server.make.development();
  await launchApp(server, `/developments/${id}`);
  await screen.findByText("From £450,000");

  await server.change.plot(plots[0].id, { status: "reserved" });
  await server.change.plot(plots[0].id, { status: "sold" });

  expect(await screen.findByText("Sold out")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Register interest" })).toBeOnTheScreen();
});

test("with no copy and no server it offers Retry, which works", async () => {
  const server = await startServer();
  const { id } = await server.make.development();
  await server.faults.add({ status: 503 });
  await launchApp(server, `/developments/${id}`);
  const retry = await screen.findByRole("button", { name: "Retry" });

  await server.faults.clear();
  await userEvent.press(retry);
  expect(await screen.findByText("From £450,000")).toBeOnTheScreen();
});
