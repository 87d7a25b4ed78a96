// Edits to a buyer's alert preferences. An empty list of developments means all of them.

export const withAllDevelopments = (preferences) => ({
  ...preferences,
  enabled: true,
  developmentIds: [],
});

export const withOnlyDevelopment = (preferences, id) => ({
  ...preferences,
  enabled: true,
  developmentIds: [id],
});

/** Widens the scope to cover a development. From off it covers all, as that includes new ones. */
export const withDevelopment = (preferences, id) => {
  const { enabled, developmentIds } = preferences;
  if (!enabled) return withAllDevelopments(preferences);
  if (developmentIds.length === 0 || developmentIds.includes(id)) return preferences;
  return { ...preferences, developmentIds: [...developmentIds, id] };
};

/** Removing the last one switches alerts off, since an empty list would turn them on for all. */
export const withoutDevelopment = (preferences, id) => {
  const developmentIds = preferences.developmentIds.filter((each) => each !== id);
  if (developmentIds.length === preferences.developmentIds.length) return preferences;
  return {
    ...preferences,
    developmentIds,
    enabled: preferences.enabled && developmentIds.length > 0,
  };
};
