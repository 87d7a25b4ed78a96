export default async function favourites(_app) {}
