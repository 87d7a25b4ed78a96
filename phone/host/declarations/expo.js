// Reads what each Expo module offers from its definition in Swift or Kotlin.
import { packageFile, packagesWith, sourcesIn } from "../packages.js";

const LANGUAGES = {
  ios: { keys: ["apple", "ios"], folder: "ios", files: /\.swift$/ },
  android: { keys: ["android"], folder: "android/src/main", files: /\.kt$/ },
};

// Autolinking leaves these out of a release build, or links empty shells in their place.
const DEVELOPMENT_ONLY = /^expo-dev-/;

const STRING_OR_COMMENT = /"(?:\\.|[^"\\\n])*"|\/\/.*|\/\*[^]*?\*\//g;
const ENTRY =
  /^\s*(Name|AsyncFunction|Function|Property|Constant|Class)\s*(?:<(.*?)>)?\s*[({]\s*"?(\w*)/;
// Swift's `{ (key: String) -> Bool in` or `{ file in`, and Kotlin's `{ key: String ->`.
const PARAMETERS = /^\s*(?:\((.*?)\)[^\n]*? in\b|([\w, ]+) in\b|([\w\s:,<>?.]*?)->)/s;
const KINDS = { String: "string", URL: "string", Int: "number", Double: "number" };

const withoutComments = (text) =>
  text.replace(STRING_OR_COMMENT, (found) => (found.startsWith('"') ? found : ""));

/** The lines of the block that `text` starts inside, each with its own block's text as `body`. */
const statementsOf = (text) => {
  const statements = [{ head: "", body: "" }];
  let depth = 0;
  for (const letter of text) {
    const statement = statements.at(-1);
    if (letter === "}" && --depth < 0) break;
    if (depth > 0) statement.body += letter;
    else if (letter === "\n") statements.push({ head: "", body: "" });
    else statement.head += letter;
    if (letter === "{") depth++;
  }
  return statements;
};

/** Null where the definition names a method instead of listing parameters. */
const parametersOf = (body) => {
  const list = PARAMETERS.exec(body)
    ?.slice(1)
    .find((found) => found !== undefined);
  if (list === undefined) return null;
  return list
    .split(/,(?![^<[]*[>\]])/)
    .map((parameter) => /:\s*(.*\S)/s.exec(parameter)?.[1] ?? (parameter.trim() && "Unstated?"))
    .filter((type) => type && type !== "Promise")
    .map((type) => ({ kind: KINDS[type.replace("?", "")], isOptional: type.endsWith("?") }));
};

/** A class is the module's, even where it is declared inside another: `owner` holds its members. */
const definitionOf = (text, owner) => {
  const members = {};
  let name;
  for (const { head, body } of statementsOf(text)) {
    const [, entry, typeArgument, firstArgument] = ENTRY.exec(head) ?? [];
    if (entry === "Name") name = firstArgument;
    else if (entry === "Class") {
      (owner ?? members)[firstArgument || typeArgument] = definitionOf(body, owner ?? members);
    } else if (entry === "Property" || entry === "Constant") members[firstArgument] = {};
    else if (entry) {
      members[firstArgument] = {
        isMethod: true,
        isAsync: entry === "AsyncFunction",
        // A class's methods take the instance first.
        parameters: parametersOf(body)?.slice(owner ? 1 : 0),
        needsStandIn: true,
      };
    }
  }
  return { name, members };
};

const quotedAfter = (call, text) =>
  Array.from(text.matchAll(new RegExp(`\\b${call}(?:<.*?>)?\\(([^)]*)\\)`, "g")))
    .flatMap(([, list]) => Array.from(list.matchAll(/"(\w+)"/g)))
    .map(([, name]) => name);

const moduleIn = (text) => {
  const [opening] = /definition\(\).*?\{/.exec(text);
  const { name, members } = definitionOf(text.slice(text.indexOf(opening) + opening.length));
  // `Name` may be given a constant.
  const named = new RegExp(`\\b${name}\\s*=\\s*"(\\w+)"`).exec(text)?.[1] ?? name;
  const view = { props: quotedAfter("Prop(?:Group)?", text), events: quotedAfter("Events", text) };
  return [named, { members, view }];
};

/** Each linked module's `members` and `view`, by the module's name. */
export const readExpoModules = (os) => {
  const { keys, folder, files } = LANGUAGES[os];
  const modules = packagesWith("expo-module.config.json")
    .filter(([name]) => !DEVELOPMENT_ONLY.test(name))
    .flatMap(([name, config]) => {
      const classes = keys.flatMap((key) => config[key]?.modules ?? []);
      const sources = classes.length > 0 ? sourcesIn(packageFile(name, folder), files) : [];
      return classes
        .map((entry) => (entry.class ?? entry).split(".").at(-1))
        .map((name) => sources.find(({ text }) => new RegExp(`class ${name}\\b`).test(text)))
        .map(({ text }) => moduleIn(withoutComments(text)));
    });
  return Object.fromEntries(modules);
};
