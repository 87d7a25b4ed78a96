import { formatNumber, formatPrice, parsePrice } from "@new-homes/domain/formats/money";
import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { mapValues } from "@new-homes/domain/mapValues";

// A field says how one value of a record appears in a form. `toInput` and `toValue` convert it each
// way, `describe` puts it in words, and `props` go to the control for its `kind`. What is valid is
// for the domain's schemas to say: text that is no number becomes NaN, which they refuse.

const same = (value) => value;

const fieldOf =
  (kind, { props: usual, ...conversions }) =>
  (label, props) => ({
    kind,
    label,
    toInput: (value) => value ?? null,
    toValue: same,
    describe: String,
    ...conversions,
    props: { ...usual, ...props },
  });

const typed = (format, parse) => ({
  toInput: (value) => (value == null ? "" : format(value)),
  toValue: (input) => (input.trim() === "" ? null : (parse(input.trim()) ?? NaN)),
});

/** Some keypads offer only a comma for the point. "1,200" could mean either, and is not read. */
const parseNumber = (input) => {
  const plain = input.replace(/^[−–]/, "-").replace(/,(?!\d{3}$)/, ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
};

const plainDigits = (value) => value.toFixed(10).replace(/\.?0+$/, "");

export const text = fieldOf("text", { toInput: (value) => value ?? "" });

export const phone = fieldOf("text", {
  toInput: (value) => (value ? formatUkPhone(value) : ""),
  describe: formatUkPhone,
  props: { inputMode: "tel" },
});

export const number = fieldOf("text", {
  ...typed(plainDigits, parseNumber),
  props: { inputMode: "decimal" },
});

export const pounds = fieldOf("text", {
  ...typed(formatNumber, parsePrice),
  describe: formatPrice,
  props: { inputMode: "numeric", selectTextOnFocus: true },
});

export const toggle = fieldOf("toggle", {
  toInput: Boolean,
  describe: (isOn) => (isOn ? "Yes" : "No"),
});

export const moment = fieldOf("moment", { describe: (iso) => formatMoment(iso, Date.now()) });

export const upload = fieldOf("upload", {
  describe: (url) => (url.startsWith("/") ? "A new file" : url),
});

/** A share of the site plan's width or height. It has no control of its own. */
export const share = fieldOf("hidden", { describe: (value) => `${(value * 100).toFixed(1)}%` });

/** `options` are `[value, label]` pairs. With `noneLabel`, choosing none is an option too. */
export const choice = (label, options, props) =>
  fieldOf("choice", { describe: (value) => new Map(options).get(value) ?? value })(label, {
    options,
    ...props,
  });

/** What either editor ticked is ticked, and what either unticked is not. Ticking none means all. */
const mergeChoices = (base, theirs, mine) => {
  const [before, their, my] = [base, theirs, mine].map((values) => values ?? []);
  const unticked = before.filter((value) => !my.includes(value));
  if (my.length === 0 || their.length === 0) return unticked.length > 0 ? my : their;
  const ticked = my.filter((value) => !before.includes(value));
  const merged = [...new Set([...their, ...ticked])].filter((value) => !unticked.includes(value));
  return merged.length > 0 ? merged : my;
};

export const choices = (label, options, props) =>
  fieldOf("choice", {
    toInput: (values) => [...(values ?? [])].sort(),
    merge: mergeChoices,
    describe: (values) =>
      options.flatMap(([value, name]) => (values.includes(value) ? name : [])).join(", "),
  })(label, { options, isMultiple: true, ...props });

export const toInputs = (fields, record) =>
  mapValues(fields, (field, name) => field.toInput(record?.[name]));

export const toValues = (fields, inputs) =>
  mapValues(fields, (field, name) => field.toValue(inputs[name]));

/**
 * A list of records, such as a house type's floors. Each is known by its `nameField`, and
 * `describeItem` puts one in words. `nameOf` names one whose `nameField` is an id.
 */
export const listOf = (
  label,
  { fields, nameField, nameOf = (item) => item[nameField], describeItem },
) =>
  fieldOf("hidden", {
    toInput: (items) => (items ?? []).map((item) => toInputs(fields, item)),
    toValue: (items) => items.map((item) => toValues(fields, item)),
    items: { fields, nameField, nameOf, describe: describeItem },
  })(label);

export const isSame = (field, one, other) =>
  JSON.stringify(field.toInput(one)) === JSON.stringify(field.toInput(other));

/** The names of the fields in which two versions of a record differ. */
export const differences = (fields, one, other) =>
  Object.keys(fields).filter((name) => !isSame(fields[name], one?.[name], other?.[name]));
