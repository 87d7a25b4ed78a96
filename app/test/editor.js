import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { launchApp, startServer } from "./launchApp";

/** Opens the Editor at `pathTo(development)`. `stored()` reads the development from the server. */
export const launchEditor = async (pathTo, fields = {}) => {
  const server = await startServer();
  const development = await server.make.development(fields);
  const editor = await server.make.editor();
  const app = await launchApp(server, `/editor${pathTo(development)}`, { signedInAs: editor });
  const stored = async () => (await editor.get(`/editor/developments/${development.id}`)).body;
  return { server, development, editor, app, stored };
};

export const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const heading = (name) => screen.findByRole("heading", { name });
