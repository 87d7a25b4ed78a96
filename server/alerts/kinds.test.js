import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";
import { ALERT_KINDS } from "../../domain/alerts/kinds.js";
import { iconOf, linkOf } from "../../domain/alerts/notices.js";
import { PUBLIC_PAGES } from "../../domain/publicLinks.js";
import { optIn } from "../test/builders/alerts.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { until } from "../test/until.js";

const ICONS = createRequire(import.meta.url)(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json",
);

const isPublic = (link) =>
  PUBLIC_PAGES.some((page) => RegExp(`^${page.replace(/:\w+/g, "[\\w-]{36}")}(\\?|$)`).test(link));

/** All that can happen to a development, and the alerts that `phone` collects along the way. */
const liveThroughEverything = async (server, phone) => {
  const plots = [{ status: "coming_soon" }, { status: "coming_soon" }];
  const development = await server.make.development({ plots });
  const [saved, other] = development.plots;
  const seen = { savedPriceGbp: null, savedStatus: "coming_soon" };
  const steps = [
    () => phone.buyer.put(`/favourites/${saved.id}`, seen),
    () => server.make.offer(development),
    ...[
      { status: "available", priceGbp: 450_000 },
      { priceGbp: 440_000 },
      { status: "reserved" },
      { status: "sold" },
    ].flatMap((edit) => [saved, other].map((plot) => () => server.change.plot(plot.id, edit))),
  ];
  const alerts = [];
  for (const step of steps) {
    await step();
    alerts.push(...(await phone.collect()));
  }
  return alerts;
};

test("every kind of alert is recorded, announced and worded, and has an icon and a link", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server, { savedPlots: true });
  const off = await optIn(server, { enabled: false });
  const { events } = await openStream(server);
  const alerts = await liveThroughEverything(server, phone);

  for (const kind of Object.keys(ALERT_KINDS)) {
    const alert = alerts.find((each) => each.kind === kind);
    assert.ok(alert, `Nothing in liveThroughEverything led to ${kind}`);
    await until(() => events.some(({ name, data }) => name === "alerts" && data.kind === kind));
    for (const words of [alert.title, alert.body]) {
      assert.doesNotMatch(words, /^$|undefined|null|NaN/);
    }
    assert.ok(`${ALERT_KINDS[kind].icon}-outline` in ICONS, `${kind} has no icon`);
    assert.ok(isPublic(linkOf(alert)), `${kind} opens ${linkOf(alert)}`);
  }
  assert.deepEqual(await off.collect(), []);
});

test("a summary, several saved plots and an unknown kind each lead somewhere", () => {
  const unknown = { kind: "from_a_newer_server", developmentId: "a" };
  const notices = [{ alertIds: ["a", "b"] }, { kind: "saved_plot", plotId: null }, unknown];
  assert.deepEqual(notices.map(linkOf), ["/updates", "/favourites", "/developments/a"]);
  assert.equal(iconOf(unknown), "notifications");
});
