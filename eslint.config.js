import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

/** The folders of app/src, from the top. Each may import only those after it, and the domain. */
const LAYERS = [
  "navigation",
  "screens",
  "modals",
  "components",
  "hooks",
  "contexts",
  "services",
  "redux",
  "utils",
  "constants",
  "styling",
];

const forbidImports = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  ignores: ["**/*.test.js"],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const above = (...folders) => ({
  regex: `^(\\.\\./)+(${folders.join("|")})/`,
  message: "Imports run one way: see docs/architecture.md.",
});

const NO_REQUESTS = {
  group: ["axios", "**/services/api/**"],
  message: "Screens reach the server through hooks.",
};

const holdLayer = (layer, depth) =>
  forbidImports(
    `app/src/${layer}`,
    above("server", ...LAYERS.slice(0, depth)),
    ...(depth < LAYERS.indexOf("hooks") ? [NO_REQUESTS] : []),
  );

export default [
  { ignores: ["app/dist/", "app/.expo/", "app/android/", "app/ios/", "data/"] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "no-var": "error",
      "prefer-const": "error",
    },
  },
  { ignores: ["app/src/**", "domain/**"], languageOptions: { globals: globals.node } },
  // These pass functions to the page, where they run with the browser's globals.
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/**/*.js", "bench/phone/floor/index.js"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals["shared-node-browser"],
        __DEV__: "readonly",
        require: "readonly",
        process: "readonly",
        requestAnimationFrame: "readonly",
        cancelAnimationFrame: "readonly",
      },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "react/prop-types": "off",
      // A key after a spread compiles to `createElement`, which our JSX runtime does not have.
      "react/jsx-key": ["error", { checkKeyMustBeforeSpread: true }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name='pointerEvents'][value.value=/^box-/]",
          message: "A browser ignores this in an inline style. Use the pointerEvents prop.",
        },
        {
          selector:
            "JSXOpeningElement[name.name=/^(Switch|ActivityIndicator|ScrollView|Image|VideoView|WebView)$/] > JSXAttribute[name.name='aria-label']",
          message: "A phone ignores aria-label on this view. Use accessibilityLabel.",
        },
      ],
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  { files: ["app/src/constants/theme.js"], languageOptions: { sourceType: "commonjs" } },
  { files: ["app/public/service-worker.js"], languageOptions: { globals: globals.serviceworker } },
  {
    files: ["app/src/**/*.js"],
    ignores: ["**/*.web.js", "**/*.test.js"],
    // Node and browsers have these; Hermes lacks them, or differs by system.
    rules: { "no-restricted-globals": ["error", "crypto", "Intl", "localStorage", "navigator"] },
  },
  // Only a browser twin may touch the DOM: elsewhere it would fail on a phone.
  { files: ["**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/**/*.test.js", "app/test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  ...LAYERS.map(holdLayer),
  forbidImports("server", above("app/src")),
  forbidImports("domain", above("app/src", "server"), {
    group: ["node:*"],
    message: "The rules do no I/O.",
  }),
];
