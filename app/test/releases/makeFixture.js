// Run once for each release, from app/. What it writes is committed, and never changed afterwards.
//   npx jest --selectProjects ios --testMatch '**/makeFixture.js'
import { NO_FILTERS } from "@new-homes/domain/plots/plotFilters";
import { ukDay } from "@new-homes/domain/formats/ukTime";
import { screen, waitFor } from "@testing-library/react-native";
import { fillCatalogue } from "../../../e2e/support/screens";
import { version } from "../../package.json";
import { collectNow, optedInPhone, untilListening } from "../alerts/alertHelpers";
import { launchApp, startServer } from "../launchApp";
import { saveFixture } from "./devices";

const SLICES = "alerts compare favourites outbox searchFilters seenReleases session viewings";

const putAway = async (app) => {
  const { confirmStored } = app.require("redux/store");
  await Promise.all(SLICES.split(" ").map((name) => confirmStored(name)));
  await app.require("services/storage/storedQueries").saveQueries();
  await app.kill();
  return app.device;
};

const save = (app, plot) => app.require("services/favourites/editFavourites").savePlot(plot);

const useAsGuest = async (server, { plots }) => {
  const app = await launchApp(server);
  await screen.findByText("From £450,000");
  await save(app, plots[0]);
  await waitFor(() => expect(app.device.files.size).toBe(3));
  return putAway(app);
};

const useAsBuyer = async (server, development) => {
  const { id, name, plots } = development;
  const { buyer, device } = await optedInPhone(server);
  const app = await launchApp(server, "/", { device, signedInAs: buyer });
  await untilListening(app);
  await screen.findByText("From £450,000");
  await server.make.offer(development, { title: "Carpets included" });
  await collectNow(app);

  const { dispatch } = app.require("redux/store").default;
  const { nearbyQuery } = app.require("services/nearby");
  const { sendOutbox } = app.require("services/outbox/outbox");
  await app.require("services/api/queryClient").default.fetchQuery(nearbyQuery(development));
  dispatch(app.require("redux/slices/compareSlice").addedToCompare(plots[0].id));
  const filters = { ...NO_FILTERS, bedrooms: [3], maxPriceGbp: 475_000 };
  dispatch(app.require("redux/slices/searchFiltersSlice").filtersChanged(filters));
  await save(app, plots[0]);
  await sendOutbox();
  await waitFor(() => expect(device.files.size).toBe(3));

  const ask = (message, preferredDate) =>
    app
      .require("services/viewings/requests")
      .requestViewing(
        { developmentId: id, name: "Sam Lee", phone: "+447700900123", preferredDate, message },
        { developmentName: name, isFormOpen: () => false },
      );
  await ask("Refused", "2020-01-01");
  await app.goOffline();
  await ask("Waiting", ukDay(Date.now()));
  await save(app, plots[1]);
  return putAway(app);
};

test(`writes the device storage of ${version}`, async () => {
  const server = await startServer();
  const { development } = await fillCatalogue(server, await server.makePicture());
  const guest = await useAsGuest(server, development);
  saveFixture(version, { guest, buyer: await useAsBuyer(server, development) });
});
