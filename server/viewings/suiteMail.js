import { toLetter } from "../mail/layout.js";
import { queueFirst } from "../mail/queue.js";

export const queueSuiteMail = (trx, viewingRequestId) =>
  queueFirst(trx, { id: `viewing ${viewingRequestId}`, kind: "viewing", viewingRequestId });

/** A suite's mailbox may be shared or forwarded, so the buyer's details stay behind the sign-in. */
export const suiteLetters = async ({ db, outbox }, ids) => {
  const mails = await db
    .selectFrom("mailQueue as mail")
    .innerJoin("viewingRequests as request", "request.id", "mail.viewingRequestId")
    .innerJoin("developments", "developments.id", "request.developmentId")
    .innerJoin("salesSuites", "salesSuites.developmentId", "developments.id")
    .select(["mail.id", "salesSuites.email", "developments.name"])
    .where("mail.id", "in", ids)
    .execute();
  const letterAbout = (name) =>
    toLetter({
      title: `New viewing request for ${name}`,
      lines: ["Sign in to see who asked, and when they would like to come."],
      action: { label: "Open the inbox", url: outbox.linkTo("/editor/inbox") },
    });
  return new Map(mails.map(({ id, email, name }) => [id, { to: email, ...letterAbout(name) }]));
};
