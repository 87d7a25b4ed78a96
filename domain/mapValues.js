/** The same keys, each with `convert(value, key)`. A utility library would add to the app's launch. */
export const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));
