export default async function media(_app) {}
