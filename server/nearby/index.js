export default async function nearby(_app) {}
