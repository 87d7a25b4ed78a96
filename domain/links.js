// Links reach us through messages and signs, which cut them short and run punctuation into them.
import { PUBLIC_PAGES } from "./publicLinks.js";

const ID_LENGTH = 36;
const WHOLE_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** Fewer characters could belong to another record by chance. */
const SHORTEST_START = 8;

const RECORD_LINK = /^\/(plots|developments)(?:\/([0-9a-fA-F-]*)[^/]*(.*))?$/;

/** The longest of the pages under a record that `rest` starts with. With none, the record opens. */
const pageIn = (kind, rest) => {
  const patterns = PUBLIC_PAGES.filter((page) => page.startsWith(`/${kind}/:`))
    .map((page) => page.replace(/^[^:]*:\w+/, "").replace(/:\w+/g, `[0-9a-f-]{${ID_LENGTH}}`))
    .sort((a, b) => b.length - a.length);
  return new RegExp(`^(${patterns.join("|")})`).exec(rest)[0];
};

/** The link without what was run into it. No path of ours holds more than letters, digits and dashes. */
export const tidyLink = (link) => {
  const [path] = /^[\w/-]*/.exec(link);
  const query = /^[^?#]*(\?[^#]*[\w-])/.exec(link)?.[1] ?? "";
  return `/${path}`.replace(/\/+/g, "/") + query;
};

/**
 * `{link}` is the link to open. When a plot's or a development's id is not whole there is only
 * `cutShort`: its `kind`, and `mend(ids)`, which gives the link if it fits exactly one of those ids.
 * With too little of the id left, `mend` is null.
 */
export const readLink = (given) => {
  const link = tidyLink(given);
  const [path] = link.split("?");
  const [, kind, idText = "", rest = ""] = RECORD_LINK.exec(path) ?? [];
  if (!kind) return { link };

  const start = idText.slice(0, ID_LENGTH).toLowerCase();
  const linkTo = (id) => `/${kind}/${id}${pageIn(kind, rest)}${link.slice(path.length)}`;
  if (WHOLE_ID.test(start)) return { link: linkTo(start) };

  const mend = (ids) => {
    const fitting = ids.filter((id) => id.startsWith(start));
    return fitting.length === 1 ? linkTo(fitting[0]) : null;
  };
  return { cutShort: { kind, mend: start.length >= SHORTEST_START ? mend : null } };
};
