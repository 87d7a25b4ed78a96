import { emailAddress, newPassword } from "../../../domain/schemas/accounts.js";
import { countOf } from "../../../domain/formats/words.js";
import {
  changePassword,
  findUserByEmail,
  saveAccount,
  scopeOf,
  setRole,
} from "../../accounts/users.js";
import { findById } from "../../db/queries.js";
import { OperatorError } from "../../OperatorError.js";
import { askPassword } from "../askPassword.js";
import { withDatabase } from "../withDatabase.js";

const checked = (schema, value, what) => {
  const { data, error } = schema.safeParse(value);
  if (error) throw new OperatorError(`${what} will not do. ${error.issues[0].message}`);
  return data;
};

const parseEmail = (typed) => checked(emailAddress, typed, `The address "${typed}"`);
const checkPassword = (password) => checked(newPassword, password, "That password");
const collectIds = (id, ids = []) => [...new Set([...ids, id.trim().toLowerCase()])];

const existingUser = async (db, email) => {
  const user = await findUserByEmail(db, email);
  if (!user) throw new OperatorError(`There is no account for ${email}.`);
  return user;
};

/** An editor's scope is replaced when one is given, and kept otherwise. */
const chooseScope = async (db, user, { development: developmentIds = [], all = false }) => {
  for (const id of developmentIds) {
    if (!(await findById(db, "developments", id))) {
      throw new OperatorError(`There is no development with the id ${id}.`);
    }
  }
  if (!user || all || developmentIds.length > 0) return { developmentIds, allDevelopments: all };
  return { developmentIds: await scopeOf(db, user.id), allDevelopments: user.hasAllDevelopments };
};

const describeScope = ({ developmentIds, allDevelopments }) =>
  allDevelopments
    ? "every development"
    : `${countOf(developmentIds.length, "development")}, and any that they create`;

const addEditor = (email, options) =>
  withDatabase(async ({ db }) => {
    const user = await findUserByEmail(db, email);
    const scope = await chooseScope(db, user, options);
    // Anyone can register any address, so a buyer's password is never carried into the role.
    const mayKeep = user?.role === "editor";
    const typed = await askPassword(mayKeep ? "Password (empty to keep it):" : "Password:");
    const password = mayKeep && typed === "" ? undefined : checkPassword(typed);
    await saveAccount(db, { email, password, role: "editor", ...scope });
    console.log(`${email} can edit ${describeScope(scope)}.`);
  });

const removeEditor = (email) =>
  withDatabase(async ({ db }) => {
    const user = await existingUser(db, email);
    if (user.role !== "editor") throw new OperatorError(`${email} is not an editor.`);
    await setRole(db, user.id, { role: "buyer" });
    console.log(`${email} is no longer an editor. The account remains, as a buyer's.`);
  });

const resetPassword = (email) =>
  withDatabase(async ({ db }) => {
    const user = await existingUser(db, email);
    await changePassword(db, user.id, checkPassword(await askPassword("New password:")));
    console.log(`${email} has a new password, and is signed out everywhere.`);
  });

export default function accountsCommands(program) {
  const command = (name, description) =>
    program
      .command(name)
      .description(description)
      .argument("<email>", "the account's e-mail address", parseEmail);

  command("add-editor", "make or update an editor; asks for a password, or reads standard input")
    .option("--development <id>", "a development that they may edit (repeatable)", collectIds)
    .option("--all", "let them edit every development")
    .action(addEditor);
  command("remove-editor", "turn an editor back into a buyer, at once").action(removeEditor);
  command("reset-password", "set a new password, and sign the account out everywhere").action(
    resetPassword,
  );
}
