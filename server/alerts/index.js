export default async function alerts(_app) {}
