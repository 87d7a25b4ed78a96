import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient } from "../test/client.js";
import { spawnServer } from "../test/command.js";
import { freePort } from "../test/postgres.js";
import { startServer } from "../test/server.js";
import { createStorage } from "../test/storage.js";
import { openStream } from "../test/stream.js";

const failsWith = (env, message) =>
  assert.rejects(spawnServer(env), { code: 1, message: `${message}\n` });

test("serve starts empty, follows another process's writes and stops cleanly", async (t) => {
  const other = await startServer(t);
  const server = await spawnServer(other.env);
  other.closeFirst(server.stop);
  const guest = createClient(server.apiUrl);
  assert.equal((await guest.get("/health")).status, 200);
  assert.equal((await guest.get("/about")).body.isSample, false);
  assert.deepEqual((await guest.get("/developments")).body, []);

  const stream = await openStream(server);
  await other.make.development();
  assert.equal((await stream.next("plots")).plots.length, 1);
  assert.equal(await server.stop(), 0);
  await stream.ended;
});

test("what an operator can put right is explained in one line", async (t) => {
  const { env, origin, db } = await startServer(t);
  const { port } = new URL(origin);
  await failsWith(
    { ...env, PORT: port },
    `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
  );
  await failsWith({ ...env, PORT: "eighty" }, "PORT must be a number from 0 to 65535.");

  const nowhere = `127.0.0.1:${await freePort()}`;
  await failsWith(
    { ...env, DATABASE_URL: `postgres://me:secret@${nowhere}/homes` },
    `Cannot open DATABASE_URL: connect ECONNREFUSED ${nowhere}.`,
  );

  await db
    .insertInto("kysely_migration")
    .values({ name: "999-future", timestamp: "2999-01-01T00:00:00Z" })
    .execute();
  await failsWith(env, "This data was written by a newer version. Upgrade to open it.");
});

test("each write is logged as JSON, with nothing that a person typed", async (t) => {
  const other = await startServer(t);
  const server = await spawnServer(other.env);
  other.closeFirst(server.stop);
  const account = { email: "erin@example.com", password: "correct horse battery" };
  await createClient(server.apiUrl).post("/auth/register?from=erin", account);
  await server.stop();

  const { route, statusCode } = JSON.parse(server.printed.at(-1));
  assert.deepEqual([route, statusCode], ["/api/auth/register", 201]);
  assert.doesNotMatch(server.printed.join(), /erin|horse/);
});

if (process.env.TEST_DATABASE_URL) {
  test("a database that cannot hold every character is refused at the start", async (t) => {
    const { env, remove } = await createStorage(undefined, "template template0 encoding 'LATIN1'");
    t.after(remove);
    await failsWith(env, "DATABASE_URL must name a UTF8 database, and this one is LATIN1.");
  });
}
