import escape from "escape-html";

// LOOK.md's colours. Mail programs keep only the styles that are written on each element.
const [INK, SLATE, MIST, PINE] = ["#111827", "#646B78", "#F5F5F5", "#20604C"];
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const BUTTON = `display:inline-block;margin-top:12px;padding:14px 24px;border-radius:14px;background:${PINE};color:#fff;font:inherit;font-weight:600;text-decoration:none;border:0`;

const paragraph = (words) => `<p style="margin:0 0 12px">${escape(words)}</p>`;

const button = ({ label, url }) =>
  url
    ? `<a href="${escape(url)}" style="${BUTTON}">${escape(label)}</a>`
    : `<form method="post"><button style="${BUTTON}">${escape(label)}</button></form>`;

const smallPrint = ({ reason, label, url }) =>
  `<p style="margin:16px 24px;font-size:13px;color:${SLATE}">${escape(reason)} <a href="${escape(url)}" style="color:${SLATE}">${escape(label)}</a></p>`;

/** A mail, or a page that one leads to. An `action` without a `url` posts to the page itself. */
export const toHtml = ({ title, lines, action, footer }) => `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(title)}</title></head>
<body style="margin:0;padding:24px 12px;background:${MIST}">
<div role="main" style="max-width:520px;margin:0 auto;${FONT};font-size:16px;line-height:1.5;color:${INK};overflow-wrap:anywhere">
<p style="margin:0 24px 12px;font-weight:700;color:${PINE}">New Homes</p>
<div style="padding:24px;border-radius:20px;background:#fff">
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${escape(title)}</h1>
${lines.map(paragraph).join("")}
${action ? button(action) : ""}
</div>
${footer ? smallPrint(footer) : ""}
</div>
</body>
</html>`;

const spelledOut = ({ label, url }) => `${label}:\n${url}`;

/** The subject and both parts of a mail. */
export const toLetter = (content) => {
  const { title, lines, action, footer } = content;
  const ending = footer ? [`${footer.reason}\n${spelledOut(footer)}`] : [];
  return {
    subject: title,
    text: [title, ...lines, spelledOut(action), ...ending].join("\n\n"),
    html: toHtml(content),
  };
};
