/** How many people have asked for each kind of alert that a development's release causes. */
export const readReach = async (db, developmentId) => {
  const countWhere = async (scope) => {
    const { count } = await db
      .selectFrom("alertPreferences")
      .select(({ fn }) => fn.countAll().as("count"))
      .where("consentedAt", "is not", null)
      .where("developmentIds", "like", scope)
      .executeTakeFirstOrThrow();
    return Number(count);
  };
  const everywhere = await countWhere("[]");
  const here = await countWhere(`%"${developmentId}"%`);
  return { newDevelopment: everywhere, plotsReleased: everywhere + here };
};
