import { priceCeilings } from "./priceCeilings";

const priced = (...prices) => prices.map((priceGbp) => ({ status: "available", priceGbp }));

test("the choices are round, and run from the cheapest plot to the dearest", () => {
  expect(priceCeilings(priced(329_995, 410_000, 545_000))).toEqual([
    350_000, 400_000, 450_000, 500_000, 550_000,
  ]);
  expect(priceCeilings(priced(450_000))).toEqual([450_000]);
});

test("sold and unpriced plots shape no choice", () => {
  const plots = [...priced(null), { status: "sold", priceGbp: 900_000 }];
  expect(priceCeilings(plots)).toEqual([]);
});

test("the chosen maximum stays on offer after the prices move", () => {
  expect(priceCeilings(priced(450_000), 425_000)).toEqual([425_000, 450_000]);
});
