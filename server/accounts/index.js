import accountRoutes from "./accountRoutes.js";
import resetRoutes from "./resetRoutes.js";
import sessionRoutes from "./sessionRoutes.js";

export default async function accounts(app) {
  app.register(sessionRoutes);
  app.register(resetRoutes);
  app.register(accountRoutes);
}
