// The app's tests import this too, so it imports nothing and awaits every call to the server.

/** A development with one of everything. `decorate` is applied to each piece of text in it. */
export const fillCatalogue = async (server, picture, decorate = (words) => words) => {
  const texts = (fields) =>
    Object.fromEntries(Object.entries(fields).map(([name, words]) => [name, decorate(words)]));
  const rooms = [{ ...texts({ name: "Living room" }), lengthM: 4.2, widthM: 3.65 }];
  const floorPlans = [{ ...texts({ floorLabel: "Ground floor" }), imageUrl: picture, rooms }];
  const development = await server.make.development({
    ...texts({ name: "Larkfield Rise", town: "Winchester", county: "Hampshire" }),
    ...texts({ summary: "Family homes.", propertyStyle: "Detached", parking: "Garage" }),
    heroMediaUrl: picture,
    sitePlanImageUrl: picture,
    salesSuite: texts({ name: "The Lodge", openingHours: "Daily", address: "1 Lark Lane" }),
    houseTypes: [{ ...texts({ name: "The Alder" }), imageUrl: picture, floorPlans }],
    plots: [
      texts({ plotNumber: "1", completionNote: "Ready in spring" }),
      { status: "coming_soon" },
    ],
  });
  const offer = await server.make.offer(
    development,
    texts({ title: "Stamp duty paid", body: "This month only." }),
  );
  const tour = await server.make.media(development, {
    ...texts({ title: "The show home" }),
    kind: "tour_panorama",
    url: picture,
  });
  return { development, offer, tour };
};

const failureToLoad = (what) => new RegExp(`^We (couldn’t load|can’t show) ${what}$`);

/**
 * Every screen, for a guest who has saved and is comparing the first plot, or for an editor.
 * `shows` is on it once its data has come, and `lacks` when its data cannot be had.
 */
export const everyScreen = ({ development, offer, tour }) => {
  const [site, plot] = [`/developments/${development.id}`, development.plots[0].id];
  const edit = `/editor${site}`;
  const of = (person, rows) =>
    rows.map(([path, shows, lacks = shows]) => ({
      person,
      path,
      shows,
      lacks: typeof lacks === "string" ? failureToLoad(lacks) : lacks,
    }));
  const within = (rows) => rows.map((row) => [...row, "this development"]);
  return [
    ...of("guest", [
      ["/", /^From £450,000$/, "developments"],
      ["/search", /^£450,000$/, "the plots"],
      ["/favourites", /^1 saved plot$/, "your favourites"],
      ["/account", /^Last synced$/],
      ...within([
        [site, /^Family homes/],
        [`${site}/site`, /^Max price$/],
        [`${site}/tours`, /^The show home/],
        [`${site}/nearby`, /^Within 2 km$/],
        [`${site}/contact`, /^The Lodge/],
      ]),
      [`${site}/tours/${tour.id}`, /^The show home/, "this tour"],
      [`/plots/${plot}`, /^Living room/, "this plot"],
      [`/plots/${plot}/floor-plan`, /^Ground floor/, "this floor plan"],
      ["/compare", /^Largest room$/, /^Not available offline$/],
      ["/updates", /^No updates to catch up on$/],
      ["/alert-settings", /^Saved plots$/],
      ["/sign-in", /^Welcome back$/],
      ["/register", /^Create account$/],
      ["/forgot-password", /^(Send me a code|We’ll reset it for you)$/],
      ["/privacy", /^Browsing as a guest$/],
    ]),
    ...of("editor", [
      ["/account", /^Sign out$/],
      ["/favourites", /^(No favourites yet|1 saved plot)$/, "your favourites"],
      ["/editor", /^Larkfield Rise/, "your developments"],
      ["/editor/inbox", /^(No requests yet|Would like to visit.*)$/, "the requests"],
      ["/editor/new", /^Latitude$/],
      ...within([
        [edit, /^See it as buyers do$/],
        [`${edit}/preview`, /^Family homes/],
        [`${edit}/details`, /^Longitude$/],
        [`${edit}/sales-suite`, /^Opening hours$/],
        [`${edit}/release-time`, /^Release time$/],
        [`${edit}/house-types`, /^The Alder/],
        [`${edit}/house-types/${development.houseTypes[0].id}`, /^Room name$/],
        [`${edit}/plots`, /^£450,000$/],
        [`${edit}/plots/${plot}`, /^Plot number$/],
        [`${edit}/price-list`, /^Upload a spreadsheet$/],
        [`${edit}/releases`, /^No releases yet$/],
        [`${edit}/releases/new`, /^Release now$/],
        [`${edit}/offers`, /^Stamp duty paid/],
        [`${edit}/offers/${offer.id}`, /^Delete this offer$/],
        [`${edit}/media`, /^The show home/],
        [`${edit}/media/${tour.id}`, /^Delete this item$/],
      ]),
    ]),
  ];
};
