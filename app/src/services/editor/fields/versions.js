// Two editors' versions of a record, each set against the `base` that both began from. Inside a
// list this goes item by item, so that one editor's room and another's floor picture both survive.
import { mapValues } from "@new-homes/domain/mapValues";
import { differences, isSame } from "./fieldKinds";

const hasSameName = ({ nameField }, one, other) => one[nameField] === other[nameField];

const isIdentical = ({ fields }, one, other) => differences(fields, one, other).length === 0;

const sharesAValue = ({ fields }, one, other) =>
  Object.entries(fields).some(([name, { items }]) =>
    items
      ? one[name].some((a) => other[name].some((b) => hasSameName(items, a, b)))
      : Boolean(one[name]) && one[name] === other[name],
  );

/**
 * Maps each item of `before` to what it became in `after`, and lists those that were `added`.
 * Items have no lasting ids, so the surest likenesses are paired first, and a new name comes last.
 */
const trace = (items, before, after) => {
  const became = new Map();
  const added = [...after];
  for (const isAlike of [isIdentical, hasSameName, sharesAValue]) {
    for (const item of before.filter((each) => !became.has(each))) {
      const index = added.findIndex((other) => isAlike(items, item, other));
      if (index >= 0) became.set(item, added.splice(index, 1)[0]);
    }
  }
  return { became, added };
};

const mergeList = (items, base, theirs, mine) => {
  const [their, my] = [trace(items, base, theirs), trace(items, base, mine)];
  const merged = [...theirs];
  const replace = (item, ...others) => merged.splice(merged.indexOf(item), 1, ...others);

  for (const [index, item] of base.entries()) {
    const [theirItem, myItem] = [their.became.get(item), my.became.get(item)];
    if (theirItem && myItem)
      replace(theirItem, mergeVersions(items.fields, item, theirItem, myItem));
    else if (theirItem) replace(theirItem);
    else if (myItem && !isIdentical(items, item, myItem)) merged.splice(index, 0, myItem);
  }
  for (const myItem of my.added) {
    const twin = their.added.find(
      (item) => merged.includes(item) && hasSameName(items, item, myItem),
    );
    if (twin) replace(twin, mergeVersions(items.fields, null, twin, myItem));
    else merged.push(myItem);
  }
  return merged;
};

/** Their values with my changes made to them. Where both changed the same thing, mine stands. */
export const mergeVersions = (fields, base, theirs, mine) =>
  mapValues(fields, (field, name) => {
    const [before, their, my] = [base?.[name], theirs[name], mine[name]];
    if (isSame(field, before, my)) return their;
    if (isSame(field, before, their)) return my;
    if (field.items) return mergeList(field.items, before ?? [], their, my);
    return field.merge ? field.merge(before, their, my) : my;
  });

const within = (place, key, label) => ({
  key: `${place?.key}.${key}`,
  label: place ? `${place.label} · ${label}` : label,
});

const listChanges = (items, before, after, place) => {
  const { became, added } = trace(items, before, after);
  const placeOf = (item, key) => within(place, key, items.nameOf(item));
  return [
    ...before.flatMap((item, index) =>
      became.has(item)
        ? changesBetween(items.fields, item, became.get(item), placeOf(item, index))
        : { ...placeOf(item, index), text: "Removed" },
    ),
    ...added.map((item) => ({
      ...placeOf(item, `added ${item[items.nameField]}`),
      text: `Added: ${items.describe(item)}`,
    })),
  ];
};

/**
 * Each thing that changed, with its `label`, such as "Ground floor · Kitchen · Width (m)", and its
 * new value as `text`. An upload also has its `url`. Two changes to one thing have the same `key`.
 */
export const changesBetween = (fields, before, after, place) =>
  differences(fields, before, after).flatMap((name) => {
    const [field, value] = [fields[name], after[name]];
    if (field.items) return listChanges(field.items, before?.[name] ?? [], value, place);
    return {
      ...within(place, name, field.label),
      text: (value != null && field.describe(value)) || field.props.noneLabel || "None",
      url: field.kind === "upload" ? value : null,
    };
  });
