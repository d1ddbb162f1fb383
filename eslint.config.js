const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const CORE = ["contract", "src/domain"];
const LOGIC = [...CORE, "src/i18n", "src/documents", "src/store", "src/services/interfaces"];
const VIEW = [...CORE, "src/i18n", "src/hooks", "src/theme"];
const APP = [...LOGIC, ...VIEW, "src/actions", "src/services/device", "components", "app"];

/** The import rule: each directory, and the other directories that it may import. */
const ALLOWED_IMPORTS = {
  contract: [],
  "src/domain": ["contract"],
  "src/i18n": CORE,
  "src/documents": [...CORE, "src/i18n"],
  "src/store": CORE,
  "src/services/interfaces": CORE,
  "src/services/device": [...CORE, "src/services/interfaces"],
  "src/actions": LOGIC,
  "src/theme": CORE,
  "src/hooks": [...LOGIC, "src/actions", "src/theme"],
  components: VIEW,
  app: [...VIEW, "components"],
  release: APP,
  dev: APP,
  "functions/src/data": ["contract"],
  "functions/src/read": ["contract"],
  "functions/src/interpret": ["contract", "functions/src/data"],
};

const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), "test", "bench"];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: ALL_DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
}));

const PLATFORM_MODULES = "^(react$|react-native|@react-|expo|@expo/|node:)";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/generated", "**/.expo", "**/.cache", "test-results"]),
  expoConfig,
  {
    settings: {
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: "tsconfig.json" } },
    },
    rules: {
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These rules parse every imported package to repeat checks that tsc makes.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: [
      "contract/**",
      "src/{domain,documents,store,actions}/**",
      "functions/src/{interpret,data}/**",
    ],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: PLATFORM_MODULES, message: "This layer is platform-independent." }] },
      ],
    },
  },
]);
