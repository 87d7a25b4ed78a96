export default async function priceList(_app) {}
