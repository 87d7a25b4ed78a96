// Judges a number's form only. A table of allocated ranges would go stale in an installed app.
const UK_NUMBER = /^(?:(?:\+|00)?440?|0)([1235789]\d{9}|[18]\d{8})$/;

/** A UK number, however it is typed or pasted, as E.164. Anything else gives null. */
export const toUkE164 = (typed) => {
  // Numbers copied from a phone's contacts come wrapped in invisible direction marks.
  const match = UK_NUMBER.exec(
    typed.replace(/[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g, ""),
  );
  return match ? `+44${match[1]}` : null;
};

/** The sizes of the digit groups in which a number that starts with 0 is written. */
export const ukDigitGroups = (national) => {
  if (national.startsWith("02")) return [3, 4, 4];
  if (/^0(11|1\d1|[389])/.test(national)) return [4, 3, 4];
  return [5, 6];
};

/** "+442079460123" is "020 7946 0123". */
export const formatUkPhone = (e164) => {
  const national = `0${e164.slice(3)}`;
  const groups = ukDigitGroups(national).map((size) => `(\\d{0,${size}})`);
  return new RegExp(groups.join("")).exec(national).slice(1).join(" ").trim();
};
