import { screen } from "@testing-library/react-native";
import { chooseDocument } from "expo-document-picker";
import { launchEditor, press } from "../../../test/editor";

test("a price list from the phone's files is previewed, and applied once a sale is confirmed", async () => {
  const { app, stored } = await launchEditor(({ id }) => `/developments/${id}/price-list`, {
    plots: [{}, {}],
  });
  const uri = "file:///cache/prices.csv";
  app.device.files.set(uri, "Plot,Price,Status\n1,440000,\n2,,Sold\n");
  const asset = { uri, name: "prices.csv", mimeType: "text/comma-separated-values" };
  const plots = async () => (await stored()).plots.map((plot) => [plot.priceGbp, plot.status]);

  await press("Choose a file");
  await press("Choose a file");
  expect(screen.queryByText(/in progress/)).toBeNull();
  chooseDocument(asset);
  expect(await screen.findByText("£450,000 → £440,000")).toBeOnTheScreen();
  await press("Apply");
  await screen.findByText("1 plot will be marked as sold, which is final.");
  expect((await plots())[0]).toEqual([450_000, "available"]);
  await press("Apply the list");

  await screen.findByText("2 plots updated");
  expect(await plots()).toEqual([
    [440_000, "available"],
    [450_000, "sold"],
  ]);
});
