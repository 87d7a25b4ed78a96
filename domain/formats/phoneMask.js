import { ukDigitGroups } from "./ukPhone.js";

const NATIONAL_SO_FAR = /^0[1-9][\d ]*$/;

/**
 * The input mask for what has been typed so far. Only a number that starts with a single 0 is
 * grouped; anything else ("+44 (0)20…") stays as it came. The mask is never shorter than the text,
 * since cutting off a twelfth digit would turn a slip into somebody else's number.
 */
export const ukPhoneMask = (typed = "") => {
  if (!NATIONAL_SO_FAR.test(typed)) return Array(typed.length).fill(/./);
  const digits = typed.replaceAll(" ", "");
  const groups = ukDigitGroups(digits);
  return [...groups.slice(0, -1), digits.length]
    .flatMap((size) => [" ", ...Array(size).fill(/\d/)])
    .slice(1);
};
