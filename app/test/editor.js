import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import PhoneFormData from "react-native/Libraries/Network/FormData";
import { launchApp, startServer } from "./launchApp";

const NodeFormData = FormData;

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

/**
 * Does the native half of an upload: React Native's FormData names a file by its address, and the
 * phone sends the bytes that it finds there. Gives the list of uploads made.
 */
export const sendFilesFromDevice = (app) => {
  const uploads = [];
  globalThis.FormData = PhoneFormData;
  app.require("services/api/client").default.interceptors.request.use((config) => {
    if (!(config.data instanceof PhoneFormData)) return config;
    const [{ fieldName, uri, name, type }] = config.data.getParts();
    uploads.push({ uri, type, timeout: config.timeout });
    config.data = new NodeFormData();
    config.data.append(fieldName, new Blob([app.device.files.get(uri)], { type }), name);
    return config;
  });
  return uploads;
};

afterEach(() => {
  globalThis.FormData = NodeFormData;
});
