import { test } from "node:test";
import { formatMoment } from "../domain/formats/ukTime.js";
import { DAY_MS, fromNow } from "../server/test/builders/catalogue.js";
import { startServer } from "../server/test/server.js";
import { assertAccessible } from "./support/accessibility.js";
import { openApp } from "./support/app.js";
import { loseSignal, untilStored } from "./support/network.js";
import { press, see, seeNo } from "./support/see.js";

const BANNER = /^Offline – prices and availability as of \d\d:\d\d$/;

const visitPlot = async (t, prepareServer) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const [plot] = development.plots;
  await prepareServer?.(server, development);
  const page = await openApp(server, `/plots/${plot.id}`);
  await see(page, "Live");
  await untilStored(page, "Living room");
  await page.waitForFunction(() => localStorage["catalogue:1:confirmedAt"]?.includes("Z"));
  return { server, development, plot, page };
};

const seeCachedPlot = async (page) => {
  await see(page, "£450,000");
  await see(page, "13′9″ × 12′0″");
};

test("acceptance check 7: in aeroplane mode, Development shows cached data with the banner", async (t) => {
  const { server, plot, page } = await visitPlot(t);
  await page.context().setOffline(true);
  await press(page, "More about Larkfield Rise");
  await see(page, "From £450,000");
  await see(page, BANNER);
  await assertAccessible(page);

  const regainSignal = await loseSignal(server, page);
  await page.context().setOffline(false);
  await page.reload();
  await see(page, "From £450,000");
  await see(page, BANNER);

  await page.context().setOffline(true);
  await regainSignal();
  await server.change.plot(plot.id, { priceGbp: 440_000 });
  await page.context().setOffline(false);
  await see(page, "From £440,000");
  await seeNo(page, BANNER);
});

test("reopening offline, again and again after failed refreshes, still shows what was seen", async (t) => {
  const { server, page } = await visitPlot(t);
  await loseSignal(server, page);
  for (let launch = 0; launch < 2; launch++) {
    await page.reload();
    await seeCachedPlot(page);
    await see(page, BANNER);
    await seeNo(page, "Live");
  }
});

test("a month later it is all there, dated, less the offer that has ended", async (t) => {
  const { server, page } = await visitPlot(t, async ({ make }, development) => {
    await make.offer(development, { title: "Carpets included", endsAt: fromNow(DAY_MS) });
    await make.offer(development, { title: "Deposit boost", endsAt: fromNow(90 * DAY_MS) });
  });
  await see(page, "Carpets included");
  await loseSignal(server, page);
  const later = Date.now() + 31 * DAY_MS;
  await page.clock.install({ time: later });
  await page.reload();
  await seeCachedPlot(page);
  const confirmedAt = await page.evaluate(() =>
    JSON.parse(localStorage["catalogue:1:confirmedAt"]),
  );
  await see(page, `Offline – prices and availability as of ${formatMoment(confirmedAt, later)}`);
  await see(page, "Deposit boost");
  await seeNo(page, "Carpets included");

  await page.clock.fastForward(20 * DAY_MS);
  await page.clock.setSystemTime(later + 60 * DAY_MS);
  await seeNo(page, "Deposit boost");
});

test("with the server hanging, the cache shows first and the banner follows the timeout", async (t) => {
  const { server, page } = await visitPlot(t);
  server.faults.add({ hang: true });
  await page.reload();
  await seeCachedPlot(page);
  await see(page, BANNER);
});

for (const fault of [{ status: 503 }, { html: true }]) {
  test(`answers of ${JSON.stringify(fault)} bring the banner, spare the cache and pass by themselves`, async (t) => {
    const { server, page } = await visitPlot(t);
    const mend = server.faults.add(fault);
    for (let launch = 0; launch < 2; launch++) {
      await page.reload();
      await see(page, BANNER);
      await seeCachedPlot(page);
    }
    mend();
    await seeNo(page, BANNER);
  });
}

test("with no cache and no server there is a message and Retry", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development();
  const mend = server.faults.add({ html: true });
  const page = await openApp(server, `/plots/${plots[0].id}`, {
    prepare: (p) => p.clock.install(),
  });
  await see(page, "We couldn’t load this plot");
  await see(page, "Offline – prices and availability can’t be checked");
  // The app's own retries are put off, so that only the button can bring the plot.
  await page.clock.pauseAt(Date.now() + 5000);
  const retry = page.getByRole("button", { name: "Retry", disabled: false });
  // A press that fails first outlasts any request that the jump in time set off.
  await Promise.all([page.waitForResponse("**/api/developments"), retry.dispatchEvent("click")]);
  await retry.waitFor();
  mend();
  await Promise.all([page.waitForResponse("**/api/plots*"), retry.dispatchEvent("click")]);
  await page.clock.resume();
  await seeCachedPlot(page);
});

test("with every stored row damaged, the app starts and fetches afresh", async (t) => {
  const { page } = await visitPlot(t);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) localStorage[key] = localStorage[key].slice(0, 9);
  });
  await page.reload();
  await seeCachedPlot(page);
});
