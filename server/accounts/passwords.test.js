import assert from "node:assert/strict";
import { stat } from "node:fs/promises";
import { test } from "node:test";
import { hash } from "@node-rs/argon2";
import { hashPassword, isPasswordOf } from "./passwords.js";

test("a file is read without waiting behind a burst of hashes", async () => {
  let finished = 0;
  const burst = Array.from({ length: 24 }, () => hashPassword("a sentence").then(() => finished++));
  await burst[0];
  await stat(".");
  assert.ok(finished < burst.length / 2, `It waited for ${finished}`);
  await Promise.all(burst);
});

test("past a long queue, a sign-in is told at once to try again", async () => {
  const user = { passwordHash: await hash("a sentence", { memoryCost: 8, timeCost: 1 }) };
  const burst = Array.from({ length: 450 }, () => isPasswordOf(user, "a sentence"));
  const answers = await Promise.all(burst.map((each) => each.catch((error) => error.statusCode)));
  assert.deepEqual([...new Set(answers)], [true, 429]);
  assert.equal(await isPasswordOf(user, "a sentence"), true);
});
