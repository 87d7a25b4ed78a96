import { linkOf } from "../../../domain/alerts/notices.js";
import { developmentLine } from "../../../domain/alerts/wording.js";
import { CODE_LIFETIME_MINUTES, issueCode } from "../../accounts/codes.js";
import { toLetter } from "../../mail/layout.js";
import { withChoices } from "../devices.js";
import { createInbox } from "../inbox.js";
import { unsubscribePath } from "./unsubscribe.js";

/** The mails among `ids` whose buyers still want e-mail. */
const selectWanted = (db, ids) =>
  db
    .selectFrom("mailQueue as mail")
    .innerJoin("mailSubscriptions as subscription", "subscription.userId", "mail.userId")
    .innerJoin("users", "users.id", "mail.userId")
    .select(["mail.id", "mail.userId", "authSubject as to", "unsubscribeToken"])
    .where("mail.id", "in", ids)
    .where("subscription.consentedAt", "is not", null);

const codeLetter = (code) => ({
  subject: "Your code for New Homes alerts",
  text: [
    "Enter this code on the app’s Account tab to have your alerts by e-mail:",
    code,
    `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you did not ask for it, you need do nothing: no alerts will come to this address.",
  ].join("\n\n"),
});

/** A code is made as its mail goes, so the queue holds none, and a late one is still good. */
export const codeLetters = async (db, ids) => {
  const letters = new Map();
  const mails = await selectWanted(db, ids).where("confirmedAt", "is", null).execute();
  for (const { id, userId, to } of mails) {
    letters.set(id, { to, ...codeLetter(await issueCode(db, "mailCodes", userId)) });
  }
  return letters;
};

/** Each mail is a device that has yet to collect its one alert, so both are told the same. */
const findReaders = (db, ids) => {
  const mails = selectWanted(db, ids)
    .select("alertId")
    .select((eb) => eb("alertVersion", "-", 1).as("cursor"));
  return withChoices(db.selectFrom(mails.as("device"))).execute();
};

/** Returns the function that words queued alerts, leaving out those that are no longer true. */
export const createAlertLetters = (app) => {
  const { db, catalogue, outbox } = app;
  const readInbox = createInbox(app);

  // An offer's own words name no home's price.
  const priceLines = async ({ kind, developmentId }) => {
    const shown = kind === "offer" && (await catalogue.current()).shown(developmentId);
    return shown ? [developmentLine(shown.development)] : [];
  };

  const letterFor = async (reader) => {
    const alert = (await readInbox(reader)).alerts.find(({ id }) => id === reader.alertId);
    if (!alert) return null;
    const unsubscribeUrl = outbox.linkTo(unsubscribePath(reader.unsubscribeToken));
    const letter = toLetter({
      title: alert.title,
      lines: [alert.body, ...(await priceLines(alert))],
      action: { label: "See the details", url: outbox.linkTo(linkOf(alert)) },
      footer: {
        reason: "You asked for New Homes alerts by e-mail.",
        label: "Unsubscribe",
        url: unsubscribeUrl,
      },
    });
    return { to: reader.to, unsubscribeUrl, ...letter };
  };

  return async (ids) => {
    const readers = await findReaders(db, ids);
    return new Map(await Promise.all(readers.map(async (one) => [one.id, await letterFor(one)])));
  };
};
