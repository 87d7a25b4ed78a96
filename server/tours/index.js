export default async function tours(_app) {}
