import { until } from "../../server/test/until.js";
import { createClient } from "../../server/test/client.js";

const BUYER = { email: "buyer@example.com", password: "a long enough password" };

export const ALERTS_SWITCH = "Offers and new developments";

/** Signs a new buyer in through the form, and ends on Account. Gives their client of the API. */
export const signIn = async (app, server) => {
  const { body } = await server.guest.post("/auth/register", BUYER);
  await app.press("Account");
  await app.press("Sign in");
  await app.type("E-mail address", BUYER.email);
  await app.type("Password", BUYER.password);
  await app.press("Sign in");
  await app.see("Sign out");
  return createClient(server.apiUrl, body.token);
};

/** Signs in and turns alerts on, after which the phone has a task to wake. */
export const optIn = async (app, server) => {
  const buyer = await signIn(app, server);
  await app.toggle(ALERTS_SWITCH);
  await until(() => app.device.tasks.size > 0);
  return buyer;
};
