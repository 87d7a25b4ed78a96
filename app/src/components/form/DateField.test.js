import { render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { pickDate } from "../../../test/pickDate";
import DateField from "./DateField";
import UkMomentField from "./UkMomentField";

test.each([
  ["00:15", new Date(2031, 6, 1, 0, 15)],
  ["23:45", new Date(2031, 6, 1, 23, 45)],
])("a day picked at %s in summer is the day that the picker showed", async (_time, picked) => {
  const onChange = jest.fn();
  render(<DateField label="Day" value="" min="2031-06-01" max="2031-08-30" onChange={onChange} />);

  const { minimumDate, maximumDate } = await pickDate("Day", picked);

  expect(onChange).toHaveBeenLastCalledWith("2031-07-01");
  expect([minimumDate, maximumDate]).toEqual([new Date(2031, 5, 1), new Date(2031, 7, 30, 23, 59)]);
});

test("a date and a time make an instant on the UK's clock", async () => {
  let instant;
  const Release = () => {
    const [value, setValue] = useState(null);
    instant = value;
    return <UkMomentField label="Release" value={value} onChange={setValue} />;
  };
  render(<Release />);

  await pickDate("Release date", new Date(2031, 6, 1, 12));
  expect(instant).toBe("2031-07-01T08:00:00.000Z");

  await pickDate("Release time", new Date(2001, 0, 15, 0, 15));
  expect(instant).toBe("2031-06-30T23:15:00.000Z");
  expect(screen.getByText("1 July 2031")).toBeOnTheScreen();
  expect(screen.getByText("00:15")).toBeOnTheScreen();
});
