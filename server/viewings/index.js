import inboxRoutes from "./inboxRoutes.js";
import requestRoutes from "./requestRoutes.js";

export default async function viewings(app) {
  app.register(requestRoutes);
  app.register(inboxRoutes, { prefix: "/editor/viewing-requests" });
}
