import { z } from "zod";
import { toHtml } from "../../mail/layout.js";
import { switchOff } from "./subscriptions.js";

export const unsubscribePath = (token) => `/api/unsubscribe/${token}`;

const PAGES = {
  ask: {
    title: "Stop alerts by e-mail?",
    lines: ["Alerts in the app will carry on."],
    action: { label: "Unsubscribe" },
  },
  done: {
    title: "You are unsubscribed",
    lines: ["We will e-mail you no more alerts. You can switch them on again in Account."],
  },
  unknown: {
    title: "This link is not in use",
    lines: ["It may be cut short, or its account deleted. You can also stop e-mails in Account."],
  },
};

const show = (reply, page) => reply.type("text/html; charset=utf-8").send(toHtml(page));

/** Only a POST unsubscribes (RFC 8058), because mail scanners follow every link. */
export default async function unsubscribeRoutes(app) {
  const { db } = app;
  // Mail programs post a fixed form, in either encoding, which says nothing that the address does not.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, async () => null);

  const findSubscription = (token) =>
    z.uuid().safeParse(token).success &&
    db
      .selectFrom("mailSubscriptions")
      .select("userId")
      .where("unsubscribeToken", "=", token)
      .executeTakeFirst();

  app.route({
    method: ["GET", "POST"],
    url: "/unsubscribe/:token",
    schema: { hide: true },
    handler: async ({ method, params }, reply) => {
      const subscription = await findSubscription(params.token);
      if (!subscription) return show(reply.code(404), PAGES.unknown);
      if (method !== "POST") return show(reply, PAGES.ask);
      await db.transaction().execute((trx) => switchOff(trx, subscription.userId));
      return show(reply, PAGES.done);
    },
  });
}
