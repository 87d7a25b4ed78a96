import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createDevice } from "../createDevice";

const FIXTURES = path.join(__dirname, "fixtures");

const fileOf = (release) => path.join(FIXTURES, `${release}.json`);

const mapValues = (entries, change) => [...entries].map(([key, value]) => [key, change(value)]);

/** The app only reads a token, so the fixture need hold none that a server would accept. */
const withoutSignature = (secret) => secret.replace(/\.[\w-]+$/, ".unsigned");

const toPlain = ({ storage, keychain, files }) => ({
  storage: Object.fromEntries(storage),
  keychain: Object.fromEntries(mapValues(keychain, withoutSignature)),
  files: Object.fromEntries(mapValues(files, (bytes) => Buffer.from(bytes).toString("base64"))),
});

export const saveFixture = (release, devices) => {
  const plain = Object.fromEntries(mapValues(Object.entries(devices), toPlain));
  writeFileSync(fileOf(release), `${JSON.stringify(plain, null, 2)}\n`, { flag: "wx" });
};

export const listReleases = () => readdirSync(FIXTURES).map((name) => path.basename(name, ".json"));

/** The "guest" or "buyer" phone as that release left it, with no network to make good a loss. */
export const phoneFrom = (release, owner) => {
  const { storage, keychain, files } = JSON.parse(readFileSync(fileOf(release), "utf8"))[owner];
  return {
    ...createDevice(),
    storage: new Map(Object.entries(storage)),
    keychain: new Map(Object.entries(keychain)),
    files: new Map(mapValues(Object.entries(files), (text) => Buffer.from(text, "base64"))),
    isOnline: false,
  };
};
