import { CLAIMED_PATHS } from "../../domain/publicLinks.js";

const appleAssociation = (appId) => ({
  applinks: {
    details: [{ appIDs: [appId], components: CLAIMED_PATHS.map((path) => ({ "/": path })) }],
  },
  webcredentials: { apps: [appId] },
});

const androidAssociation = ({ packageName, fingerprints }) => [
  {
    relation: [
      "delegate_permission/common.handle_all_urls",
      "delegate_permission/common.get_login_creds",
    ],
    target: {
      namespace: "android_app",
      package_name: packageName,
      sha256_cert_fingerprints: fingerprints,
    },
  },
];

/** Tells phones that the app may open this host's links and share its saved passwords. */
export default async function appLinks(app) {
  const { iosAppId, androidApp } = app.settings;
  const publish = (name, content) =>
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content);

  if (iosAppId) publish("apple-app-site-association", appleAssociation(iosAppId));
  if (androidApp) publish("assetlinks.json", androidAssociation(androidApp));
}
