import { ukPhoneMask } from "@new-homes/domain/formats/phoneMask";
import { toUkE164 } from "@new-homes/domain/formats/ukPhone";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import fc from "fast-check";
import { useState } from "react";
import { formatWithMask } from "react-native-mask-input";
import PhoneField from "./PhoneField";

const Phone = () => {
  const [value, setValue] = useState("");
  return <PhoneField label="Phone" value={value} onChangeText={setValue} />;
};

describe.each(["type", "paste"])("when you %s", (enter) => {
  test.each([
    ["07700900123", "07700 900123"],
    ["02079460123", "020 7946 0123"],
    ["0117 496 0123", "0117 496 0123"],
    ["+44 (0)20 7946 0123", "+44 (0)20 7946 0123"],
    ["0044 7700 900123", "0044 7700 900123"],
    ["077009001234", "07700 9001234"],
  ])("%s, the field shows %s", async (entered, shown) => {
    render(<Phone />);
    await userEvent[enter](screen.getByLabelText("Phone"), entered);
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue(shown);
  });
});

test("the mask moves only spaces, so it never changes which number was meant", () => {
  const start = fc.constantFrom("0", "07", "020", "+44", "0044", "(0", "\u202a+44");
  const rest = fc.string({ unit: fc.constantFrom(..."0123456789012345 -)"), maxLength: 16 });
  const keepsNumber = (...parts) => {
    const text = parts.join("");
    const { masked } = formatWithMask({ text, mask: ukPhoneMask });
    expect(masked.replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
    expect(toUkE164(masked)).toBe(toUkE164(text));
  };
  fc.assert(fc.property(start, rest, keepsNumber), { seed: 1, numRuns: 500 });
});

test("an edit in the middle is left as it was made, so the caret stays, until the field is left", async () => {
  render(<Phone />);
  const field = screen.getByLabelText("Phone");
  await userEvent.paste(field, "07700900123");
  for (const edited of ["0700 900123", "07900 900123", "07900900123"]) {
    fireEvent.changeText(field, edited);
    expect(field).toHaveDisplayValue(edited);
  }
  fireEvent(field, "blur");
  expect(field).toHaveDisplayValue("07900 900123");
});
