export default async function accounts(_app) {}
