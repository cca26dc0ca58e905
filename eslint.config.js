const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A layer imports only the layers after it.
const LAYERS = ["app", "components", "hooks", "services", "stores", "lib"];
const DEVELOPMENT_IMPORTS = {
  regex: "^@/(dev|test)/",
  message: "Production code must not import dev/ or test/.",
};
const ICON_INDEX_IMPORT = {
  regex: "^phosphor-react-native$",
  allowTypeImports: true,
  message:
    "The index adds 6 MB to a bundle. Import phosphor-react-native/src/icons/<Name>.",
};
const DATA_ACCESS_IMPORTS = {
  regex: "^(axios|drizzle-orm)",
  message: "SQL and HTTP belong in services/.",
};
const NON_TEXT_PARENT =
  ":matches(JSXElement[openingElement.name.name!=/Text$/], JSXFragment)";
const RAW_TEXT_SYNTAX = [
  "JSXText[value=/\\S|^ +$/]",
  "JSXExpressionContainer > :matches(Literal, TemplateLiteral)",
].map((childSelector) => ({
  selector: `${NON_TEXT_PARENT} > ${childSelector}`,
  message: "A string outside a Text component is an error on a phone.",
}));

function createLayerConfig(layer, layerIndex) {
  const patterns = [DEVELOPMENT_IMPORTS, ICON_INDEX_IMPORT];
  for (const upperLayer of LAYERS.slice(0, layerIndex)) {
    patterns.push({
      regex: `^@/${upperLayer}/`,
      message: `${layer}/ must not import ${upperLayer}/.`,
    });
  }
  if (layer !== "services") {
    patterns.push(DATA_ACCESS_IMPORTS);
  }
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/expo-env.d.ts",
    "server",
    "services/api/schema.d.ts",
    "services/database/migrations",
    "test-results",
  ]),
  expoConfig,
  {
    // tsc checks the same, and these rules parse every imported package again.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-restricted-syntax": ["error", ...RAW_TEXT_SYNTAX],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
