/** Commas are placed by hand because Hermes's `Intl` differs between iOS and Android. */
export const formatNumber = (number) => String(Math.round(number)).replace(/\B(?=(\d{3})+$)/g, ",");

export const formatPrice = (gbp) => `£${formatNumber(gbp)}`;

/** For map pins. Rounds up, so that a home never looks cheaper than it is: £329,995 is £330k. */
export const formatShortPrice = (gbp) => {
  const thousands = Math.ceil(gbp / 1000);
  return thousands < 1000 ? `£${thousands}k` : `£${Math.ceil(gbp / 10_000) / 100}m`;
};

const TYPED_PRICE = /^(\d{1,3}(?:[, ]\d{3})+|\d+)(?:\.(\d+))?\s*([km])?$/;
const ZEROS = { k: 3, m: 6 };

/** Reads "450000", "£450,000.00", "450k" or "1.25m" as whole pounds. Anything else gives null. */
export const parsePrice = (text) => {
  const bare = text
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^(£|gbp) ?| ?(£|gbp)$/g, "");
  const match = TYPED_PRICE.exec(bare);
  if (!match) return null;
  const [, whole, fraction = "0", suffix] = match;
  // "450.000" is £450 to one reader and £450,000 to another.
  if (!suffix && fraction.length > 2) return null;
  const gbp = Number(`${whole.replace(/\D/g, "")}.${fraction}e${ZEROS[suffix] ?? 0}`);
  return Number.isSafeInteger(gbp) ? gbp : null;
};
