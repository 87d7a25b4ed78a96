import { MAX_VIDEO_BYTES } from "@new-homes/domain/uploads";
import { fireEvent, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { readFileSync } from "node:fs";
import path from "node:path";
import { Keyboard, Platform } from "react-native";
import { heading, launchEditor, press, type } from "../../../../test/editor";

const PICTURE = readFileSync(path.join(__dirname, "../../../../assets/favicon.png"));
const HERO = "Hero picture or video";

const openDetails = () => launchEditor(({ id }) => `/developments/${id}/details`);

test("a draft is started with a tap on the map, and opens with what it lacks", async () => {
  const { editor } = await launchEditor(() => "");
  await press("Add a development");
  const typed = { Name: "Cowslip Green", Town: "Romsey", County: "Hampshire", Summary: "Homes." };
  for (const [label, text] of Object.entries(typed)) await type(label, text);
  expect(screen.getByLabelText("Longitude").props.keyboardType).toBe(
    Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
  );

  await press("Choose on the map");
  const coordinate = { latitude: 50.9891234, longitude: -1.4998765 };
  (await screen.findByTestId("google-map")).props.onPress({ nativeEvent: { coordinate } });
  await press("Done");
  await press("Save");

  await heading("Cowslip Green");
  expect(await screen.findByRole("button", { name: "No plots" })).toBeOnTheScreen();
  expect((await editor.get("/editor/developments")).body).toContainEqual(
    expect.objectContaining({
      name: "Cowslip Green",
      status: "draft",
      lat: 50.98912,
      lng: -1.49988,
    }),
  );
});

test("a photo is asked for in a compatible form, and uploaded", async () => {
  const { app, stored } = await openDetails();
  const uri = "file:///cache/photo";
  app.device.files.set(uri, PICTURE);
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri, type: "image" }] });

  await press(`Choose: ${HERO}`);
  await screen.findByRole("button", { name: `Replace: ${HERO}` });
  await press("Save");

  await heading("Editor");
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ["images", "videos"],
    preferredAssetRepresentationMode: "compatible",
  });
  expect((await stored()).heroMediaUrl).toMatch(/^\/media\/.+\/screen\.webp$/);
});

test("a video over the limit is refused before any of it is sent", async () => {
  const { server } = await openDetails();
  const video = { uri: "file:///cache/film.mp4", type: "video", fileSize: MAX_VIDEO_BYTES + 1 };
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [video] });

  await press(`Choose: ${HERO}`);

  expect(await screen.findByText("A video can be at most 500 MB.")).toBeOnTheScreen();
  expect((await server.requests()).map(({ url }) => url)).not.toContain("/api/editor/media");
});

test("a colleague's release while the form is open is no conflict, and is not undone", async () => {
  const { server, development, stored } = await launchEditor(
    ({ id }) => `/developments/${id}/details`,
    { status: "draft" },
  );
  fireEvent(await screen.findByLabelText("The hero is computer-generated"), "valueChange", true);
  await server.change.development(development.id, { status: "published" });
  await press("Save");

  await heading("Editor");
  expect(await stored()).toMatchObject({ status: "published", heroIsCgi: true });
});

test("a 401 hides the form and its keyboard, and signing in brings back what was typed", async () => {
  const { server, app, editor, stored } = await openDetails();
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await type("Summary", "Secret words");
  await server.faults.add({ method: "PATCH", path: "/editor", status: 401, times: 1 });
  await press("Save");

  await heading("Sign in to carry on");
  expect(dismiss).toHaveBeenCalled();
  expect(screen.queryByLabelText("Summary")).toBeNull();
  await app.require("redux/store").confirmStored("session");
  expect(app.device.storage.get("state:session")).not.toContain("lapsedEditorId");

  await app.require("services/session/session").beginSession(editor.token);
  await press("Save");
  await heading("Editor");
  expect((await stored()).summary).toBe("Secret words");
});
