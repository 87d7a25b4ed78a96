import { screen } from "@testing-library/react-native";
import { launchApp, startServer } from "../../test/launchApp";

test("a damaged link opens what it still names, and otherwise says that it is damaged", async () => {
  const server = await startServer();
  const { id, plots } = await server.make.development();
  const plotLink = `/plots/${plots[0].id}`;
  const shown = {
    [plotLink.slice(0, -12)]: "Plot 1 · The Alder",
    [`${plotLink}%`]: "Living room",
    [`/developments/${id.slice(0, 13)}…`]: "From £450,000",
    [`/developments/${id}/contact.`]: "Larkfield Rise sales suite",
    [plotLink.slice(0, 10)]: "This link is damaged",
    "/developments/00000000-00": "This link is damaged",
  };
  for (const [link, words] of Object.entries(shown)) {
    const app = await launchApp(server, link);
    expect(await screen.findByText(words)).toBeOnTheScreen();
    await app.kill();
  }
});
