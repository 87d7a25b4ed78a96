import assert from "node:assert/strict";
import { test } from "node:test";
import { linkOf } from "../../../domain/alerts/notices.js";
import { optIn } from "../../test/builders/alerts.js";
import { MINUTE_MS, SATURDAY, startWithPhase, SUNDAY } from "../../test/builders/phases.js";
import { openStream } from "../../test/stream.js";

const upcomingOf = async (phone) => (await phone.look()).body.upcoming;
const askOutcome = (server, { pushToken }, { id }) =>
  server.guest.get(`/alerts/${id}/outcome`, { headers: { "x-push-token": pushToken } });

/** The two things that can be timed, each for Saturday, with `retime(time)`, where null cancels. */
const SUBJECTS = {
  phase: async ({ editor, release }) => {
    const path = `/editor/releases/${(await release([410_000], SATURDAY)).body.id}`;
    return (releaseAt) => (releaseAt ? editor.patch(path, { releaseAt }) : editor.delete(path));
  },
  development: async ({ server }) => {
    const { id } = await server.make.development({ status: "draft", publishAt: SATURDAY });
    return (publishAt) => server.change.development(id, { publishAt });
  },
};

for (const [subject, schedule] of Object.entries(SUBJECTS)) {
  const setUp = async (t) => {
    const phase = await startWithPhase(t);
    const { server } = phase;
    const phone = await optIn(server);
    const stream = await openStream(server);
    const retime = await schedule(phase);
    await stream.next("upcoming");
    const [reminder] = await upcomingOf(phone);
    const outcome = async () => (await askOutcome(server, phone, reminder)).body;
    return { ...phase, phone, stream, retime, reminder, outcome };
  };

  test(`a ${subject} that is released on time has its reminder's id`, async (t) => {
    const { phone, reminder, outcome, passTo } = await setUp(t);
    assert.deepEqual(await outcome(), { state: "waiting" });
    await passTo(SATURDAY, 500);
    const [alert] = await phone.collect();
    assert.deepEqual([alert.id, alert.kind], [reminder.id, reminder.kind]);
    assert.deepEqual(await outcome(), { state: "released", alert });
    assert.deepEqual(await upcomingOf(phone), []);
  });

  test(`a ${subject} that is released late rings again, and its reminder still opens it`, async (t) => {
    const { phone, reminder, outcome, passTo } = await setUp(t);
    await passTo(SATURDAY, 6 * MINUTE_MS);
    const [alert] = await phone.collect();
    assert.notEqual(alert.id, reminder.id);
    assert.deepEqual(await outcome(), { state: "released", alert });
  });

  test(`a ${subject} that is moved has a new id, and open apps are told`, async (t) => {
    const { phone, stream, retime, reminder, outcome, passTo } = await setUp(t);
    await retime(SUNDAY);
    assert.equal((await stream.next("upcoming")).kind, reminder.kind);
    const [moved] = await upcomingOf(phone);
    assert.deepEqual([moved.at, moved.id === reminder.id], [SUNDAY, false]);
    assert.deepEqual(await outcome(), { state: "moved" });
    await passTo(SUNDAY);
    assert.equal((await phone.collect())[0].id, moved.id);
    assert.deepEqual(await outcome(), { state: "moved" });
  });

  test(`a ${subject} that is cancelled is no longer upcoming`, async (t) => {
    const { phone, stream, retime, outcome } = await setUp(t);
    await retime(null);
    await stream.next("upcoming");
    assert.deepEqual([await upcomingOf(phone), await outcome()], [[], { state: "cancelled" }]);
  });
}

test("each buyer is reminded of what they will hear, soonest first, and of no draft by name", async (t) => {
  const { server, development, release } = await startWithPhase(t);
  const stream = await openStream(server);
  const withdrawn = await server.make.development();
  await server.change.development(withdrawn.id, { status: "draft", publishAt: SUNDAY });
  const draft = await server.make.development({
    name: "Withy Meadows",
    town: "Romsey",
    status: "draft",
    publishAt: SUNDAY,
    plots: [{ status: "coming_soon" }],
  });
  await server.make.release(draft);
  await release([410_000], SATURDAY);

  const upcoming = await upcomingOf(await optIn(server));
  assert.deepEqual(
    upcoming.map(({ id, ...entry }) => entry),
    [
      {
        kind: "plots_released",
        at: SATURDAY,
        title: "New homes due at Larkfield Rise",
        body: "They were due for release at 10:00. Tap to see the latest.",
      },
      {
        kind: "new_development",
        at: SUNDAY,
        title: "A new development is due",
        body: "Its homes were due for release at 10:00. Tap to see the latest.",
      },
    ],
  );
  assert.doesNotMatch(
    JSON.stringify([upcoming, stream.events]),
    RegExp(`${draft.id}|Withy|Romsey`),
  );
  const follower = await optIn(server, { developmentIds: [development.id] });
  assert.deepEqual(await upcomingOf(follower), upcoming.slice(0, 1));
  assert.deepEqual(await upcomingOf(await optIn(server, { enabled: false })), []);
  assert.equal((await askOutcome(server, { pushToken: "unknown" }, upcoming[0])).status, 401);
});

test("someone who follows only their saved plots is reminded of those, under that alert's id", async (t) => {
  const { server, development, plotIds, release, passTo } = await startWithPhase(t);
  const phones = [];
  for (const plotId of plotIds.slice(0, 2)) {
    phones.push(await optIn(server, { enabled: false, savedPlots: true }));
    await phones.at(-1).buyer.put(`/favourites/${plotId}`, { savedStatus: "coming_soon" });
  }
  await release([410_000], SATURDAY);
  const [[reminder], others] = await Promise.all(phones.map(upcomingOf));
  assert.deepEqual([reminder.title, others], ["A saved plot is due at Larkfield Rise", []]);

  await passTo(SATURDAY);
  const [alert] = await phones[0].collect();
  assert.deepEqual([alert.id, alert.kind], [reminder.id, "saved_plot"]);
  const { body } = await askOutcome(server, phones[0], reminder);
  assert.deepEqual([body.state, body.alert.developmentId], ["released", development.id]);
});

test("a phase that is brought forward to now rings, and one that sold out still opens", async (t) => {
  const { server, editor, development, plotIds, release, passTo } = await startWithPhase(t);
  const phone = await optIn(server);
  await release([410_000], SATURDAY);
  const { id } = await server.make.release(development, {
    releaseAt: SUNDAY,
    plots: [{ plotId: plotIds[1] }],
  });
  const [saturday, sunday] = await upcomingOf(phone);
  await editor.patch(`/editor/releases/${id}`, { releaseAt: null });
  assert.notEqual((await phone.collect())[0].id, sunday.id);
  assert.equal((await askOutcome(server, phone, sunday)).body.state, "moved");

  await passTo(SATURDAY);
  await server.change.plot(plotIds[0], { status: "reserved" });
  const { state, alert } = (await askOutcome(server, phone, saturday)).body;
  assert.deepEqual([state, linkOf(alert)], ["released", `/developments/${development.id}`]);
});
