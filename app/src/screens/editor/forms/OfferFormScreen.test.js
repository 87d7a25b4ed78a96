import { fromUkClock, ukDay } from "@new-homes/domain/formats/ukTime";
import { screen } from "@testing-library/react-native";
import { heading, launchEditor, press, type } from "../../../../test/editor";
import { pickDate } from "../../../../test/pickDate";

test("an offer saved again after a lost reply is added once, and ends on the UK's clock", async () => {
  const { server, stored } = await launchEditor(({ id }) => `/developments/${id}/offers`);
  const day = ukDay(Date.now() + 180 * 86_400_000);
  await press("Add an offer");
  await type("Title", "Carpets included");
  await type("Details", "In every room.");
  await pickDate("End date", new Date(`${day}T12:00`));

  await server.faults.add({ method: "POST", path: "/offers", loseReply: true, times: 1 });
  await press("Save");
  await screen.findByText(/We can’t reach the server/);
  await press("Save");

  await heading("Offers");
  expect((await stored()).offers).toMatchObject([{ endsAt: fromUkClock({ day, time: "23:59" }) }]);
});
