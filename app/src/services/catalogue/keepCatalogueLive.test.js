import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, startServer } from "../../../test/launchApp";

const storedText = (app) => [...app.device.storage.values()].join();

const openPlot = async () => {
  const server = await startServer();
  const development = await server.make.development();
  const [plot] = development.plots;
  const app = await launchApp(server, `/plots/${plot.id}`);
  await screen.findByText("Live");
  await waitFor(() => expect(storedText(app)).toContain("Living room"));
  return { server, development, plot, app };
};

test("a later launch asks only for what has changed", async () => {
  const { server, plot, app } = await openPlot();
  await app.kill();
  await server.change.plot(plot.id, { priceGbp: 440_000 });
  const earlier = (await server.requests()).length;
  await app.restart();
  await screen.findByText("£440,000");
  const urls = (await server.requests()).slice(earlier).map(({ url }) => url);
  expect(urls.filter((url) => /developments|plots$/.test(url))).toEqual([]);
});

test("a link to a plot released since the last launch opens it", async () => {
  const { server, app } = await openPlot();
  await app.kill();
  const { plots } = await server.make.development({ plots: [{ priceGbp: 512_000 }] });
  await app.restart(`/plots/${plots[0].id}`);
  await screen.findByText("£512,000");
});

test("on a full device prices stay live, and plots dropped from storage are fetched again", async () => {
  const { server, plot, app } = await openPlot();
  app.device.storageLimit = 0;
  await server.change.plot(plot.id, { completionNote: "Ready to move into, with a turfed garden" });
  await screen.findByText(/turfed garden/);
  await waitFor(() => expect(storedText(app)).not.toContain("Living room"));

  app.device.storageLimit = Infinity;
  await app.restart("/search");
  await screen.findByText("£450,000");
});
