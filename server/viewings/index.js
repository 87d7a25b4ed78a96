export default async function viewings(_app) {}
