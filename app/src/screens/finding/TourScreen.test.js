import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { launchApp, startServer } from "../../../test/launchApp";

const PANORAMA = { kind: "tour_panorama", url: "/media/green/screen.webp", title: "The green" };
const TOUR_PAGE = { kind: "tour_web", url: "https://tours.example.com/alder", title: "Show home" };
const VIDEO = { kind: "video", url: "/media/clip/video.mp4", title: "Fly-through" };

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

const openTours = async (...media) => {
  const server = await startServer();
  const development = await server.make.development();
  for (const fields of media) await server.make.media(development, fields);
  const app = await launchApp(server, `/developments/${development.id}/tours`);
  return { server, app };
};

const coverScreen = (app) =>
  act(() => app.require("services/navigationRef").navigationRef.navigate("Compare"));

const player = () => screen.getByTestId("video", { includeHiddenElements: true }).props.player;

test("a development with only pictures says that it has no tours", async () => {
  await openTours({ kind: "image" });
  expect(await screen.findByText("No tours yet")).toBeOnTheScreen();
});

test("a panorama opens in our own viewer, which reports a failure that Retry clears", async () => {
  const { server } = await openTours(PANORAMA, VIDEO);
  expect(await screen.findByRole("heading", { name: "Videos" })).toBeOnTheScreen();
  await press(/The green/);

  const viewer = await screen.findByTestId("web-view");
  const address = new URL(viewer.props.source.uri);
  expect(address.origin + address.pathname).toBe(`${server.origin}/tours/panorama.html`);
  expect(address.searchParams.get("picture")).toBe(`${server.origin}/media/green/zoom.webp`);

  fireEvent(viewer, "message", { nativeEvent: { data: "failed" } });
  expect(screen.getByText("We couldn’t load this tour")).toBeOnTheScreen();
  await press("Retry");
  expect(screen.getByTestId("web-view")).toBeOnTheScreen();
});

test("a tour page gets no bridge, stays on https, and closes under another screen", async () => {
  const { app, server } = await openTours(TOUR_PAGE);
  await press(/Show home/);

  const { props } = await screen.findByTestId("web-view");
  expect(props.source).toEqual({ uri: TOUR_PAGE.url, headers: { Referer: `${server.origin}/` } });
  expect(props.mediaCapturePermissionGrantType).toBe("deny");
  expect(props.onMessage).toBeUndefined();
  const mayOpen = (url) => props.onShouldStartLoadWithRequest({ url });
  const others = ["http://tours.example.com/", "newhomes://account", "file:///data", "tel:0123"];
  expect(mayOpen("https://tours.example.com/kitchen")).toBe(true);
  expect(others.filter(mayOpen)).toEqual([]);

  await coverScreen(app);
  expect(screen.queryByTestId("web-view", { includeHiddenElements: true })).toBeNull();
});

test("a failed video offers Retry, then plays until its screen is left", async () => {
  const { app } = await openTours(VIDEO);
  await press(/Fly-through/);
  await screen.findByTestId("video");

  act(() => player().become("error"));
  expect(screen.getByText("We couldn’t load this video")).toBeOnTheScreen();
  await press("Retry");
  act(() => player().become("readyToPlay"));
  expect(player()).toMatchObject({ playing: true, muted: false, keepScreenOnWhilePlaying: true });

  await coverScreen(app);
  expect(player().playing).toBe(false);
});

test("the hero's looping video lets the screen sleep", async () => {
  const server = await startServer();
  const { id } = await server.make.development({ heroMediaUrl: VIDEO.url });
  await launchApp(server, `/developments/${id}`);
  await waitFor(() =>
    expect(player()).toMatchObject({ loop: true, keepScreenOnWhilePlaying: false }),
  );
});
