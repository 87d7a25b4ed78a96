// Reads what each TurboModule offers from its spec, with the parser that a phone build uses.
import { FlowParser } from "@react-native/codegen/lib/parsers/flow/parser.js";
import { TypeScriptParser } from "@react-native/codegen/lib/parsers/typescript/parser.js";
import { packageFile, packagesWith, sourcesIn } from "../packages.js";

const SPEC_FILES = /^Native\w+\.(js|ts)$/;
const NATIVE_CODE = {
  ios: { folders: ["ios", "apple", "React", "Libraries", "ReactCommon"], files: /\.(mm?|h)$/ },
  android: { folders: ["android/src", "ReactAndroid/src/main"], files: /\.(kt|java)$/ },
};
const SHARED_CODE = { folders: ["ReactCommon/react/nativemodule"], files: /\.h$/ };

const KINDS = {
  StringTypeAnnotation: "string",
  NumberTypeAnnotation: "number",
  BooleanTypeAnnotation: "boolean",
  FunctionTypeAnnotation: "function",
};

const unwrap = (type) => (type.type === "NullableTypeAnnotation" ? type.typeAnnotation : type);

const methodOf = ({ name, typeAnnotation }) => {
  const { params, returnTypeAnnotation } = unwrap(typeAnnotation);
  const result = unwrap(returnTypeAnnotation);
  const isAsync = result.type === "PromiseTypeAnnotation";
  const parameters = params.map(({ optional, typeAnnotation: type }) => ({
    kind: KINDS[unwrap(type).type],
    // The bridge lets null through for whatever is an object on the native side.
    isOptional: optional || !["number", "boolean"].includes(KINDS[type.type]),
  }));
  const needsStandIn = (isAsync ? result.elementType : result).type !== "VoidTypeAnnotation";
  return [name, { isMethod: true, isAsync, parameters, needsStandIn }];
};

const parse = ({ file, text }) => {
  const parser = file.endsWith(".ts") ? new TypeScriptParser() : new FlowParser();
  const [{ moduleName, spec }] = Object.values(parser.parseString(text, file).modules);
  // An event emitter is called with its listener.
  const emitters = spec.eventEmitters.map(({ name }) => [name, { isMethod: true }]);
  return [
    moduleName,
    { members: Object.fromEntries([...spec.methods.map(methodOf), ...emitters]) },
  ];
};

// A native class names the spec that it implements, as `NativeAppStateSpec`, or is named after it.
const SPEC_NAME = /\bNative\w+?(?=(Cxx)?Spec)|(?<=@implementation RCT)Native\w+/g;

const specsImplementedIn = (name, { folders, files }) =>
  folders
    .flatMap((folder) => sourcesIn(packageFile(name, folder), files))
    .filter(({ file }) => !/FBReactNativeSpec|generated/.test(file))
    .flatMap(({ text }) => text.match(SPEC_NAME) ?? []);

/** The `members` of each module that has native code for `os`, by the module's name. */
export const readTurboModules = (os) => {
  const modules = packagesWith("package.json")
    .filter(([, { codegenConfig }]) => codegenConfig)
    .flatMap(([name, { codegenConfig }]) => {
      const implemented = [NATIVE_CODE[os], SHARED_CODE].flatMap((code) =>
        specsImplementedIn(name, code),
      );
      return (codegenConfig.libraries ?? [codegenConfig])
        .flatMap(({ jsSrcsDir }) => sourcesIn(packageFile(name, jsSrcsDir), SPEC_FILES))
        .filter(({ text }) => /extends TurboModule\b/.test(text))
        .filter(({ file }) => implemented.includes(/(\w+)\.\w+$/.exec(file)[1]))
        .map(parse);
    });
  return Object.fromEntries(modules);
};
