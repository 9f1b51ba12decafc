import { createRequire } from 'node:module';
import { allTextOf, captures, pathsOf, textOf, unless, type Sources } from './sources';

const load = createRequire(__filename);
const { TypeScriptParser } = load('@react-native/codegen/lib/parsers/typescript/parser');
const objcGenerator = load('@react-native/codegen/lib/generators/modules/GenerateModuleObjCpp');
const javaGenerator = load('@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec');

interface CodegenConfig {
  name: string;
  android: { javaPackageName: string };
  ios: { modulesProvider: Record<string, string | undefined> };
}

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function selectorOf(signature: string): string {
  const bare = signature.replace(/\([^)]*\)/g, ' ');
  return bare.match(/\w+:/g)?.join('') ?? bare.replace(/\W/g, '');
}

/** A shim passes a call on as it is, or else settles the promise itself. */
function swiftSelectorsOf(signature: string): string[] {
  const selector = selectorOf(signature);
  return [selector, selector.replace(/(?<=:)resolve:reject:$|:reject:$/, '')];
}

function iosFaults(sources: Sources, header: string, name: string, shim = ''): string[] {
  const [, protocol, methods = ''] = /@protocol (\w+)([^@]*)@end/.exec(header) ?? [];
  if (!protocol) return [];
  const path = `ios/AsideNative/${shim}.mm`;
  const objc = oneLine(textOf(sources, path));
  if (!objc) return [`package.json names no Objective-C++ class that exists for ${name}`];

  const swift = captures(allTextOf(sources, /^ios\/AsideNative\/.*\.swift$/), /@objc\((.+?)\)/g);
  const signatures = captures(methods, /(- \([^;]*);/g).map(oneLine);
  const wanted = [
    `@interface ${shim} : ${protocol}Base <${protocol}>`,
    `return @"${name}";`,
    `std::make_shared<${protocol}JSI>`,
    ...signatures.map(signature => `${signature} {`),
    ...captures(header, /\)(emit\w+)/g),
  ];
  return [
    ...wanted.flatMap(text => unless(objc.includes(text), `${path} lacks ${text}`)),
    ...signatures.flatMap(signature =>
      unless(
        swiftSelectorsOf(signature).some(selector => swift.includes(selector)),
        `Swift lacks @objc(${selectorOf(signature)})`
      )
    ),
  ];
}

function kotlinParameter(java: string): string {
  const [name, type = '', annotation] = java.trim().split(' ').reverse();
  return `${name}: ${KOTLIN_TYPES[type] ?? type}${annotation === '@Nullable' ? '?' : ''}`;
}

function androidFaults(sources: Sources, java: string): string[] {
  const [javaPackage] = captures(java, /^package (.+);/gm);
  const [spec] = captures(java, /abstract class (\w+)/g);
  const path = pathsOf(sources, /\.kt$/).find(file => textOf(sources, file).includes(` ${spec}(`));
  if (!path) return [`No Kotlin class extends ${spec}`];

  const kotlin = oneLine(textOf(sources, path));
  const overrides = [...java.matchAll(/public abstract \w+ (\w+)\((.*)\);/g)].map(
    ([, method, parameters = '']) =>
      `override fun ${method}(${parameters.split(',').filter(Boolean).map(kotlinParameter).join(', ')})`
  );
  const wanted = [
    `import ${javaPackage}.${spec}`,
    ...overrides,
    ...captures(java, / (emit\w+)\(/g),
  ];
  return [
    ...wanted.flatMap(text => unless(kotlin.includes(text), `${path} lacks ${text}`)),
    ...unless(
      allTextOf(sources, /AsidePackage\.kt$/).includes(`${spec}.NAME`),
      `AsidePackage.kt does not register ${spec}`
    ),
  ];
}

/** Runs React Native's codegen on each spec, and looks for all that it declares in our code. */
export function checkCodegen(sources: Sources): string[] {
  const config: CodegenConfig = JSON.parse(textOf(sources, 'package.json')).codegenConfig;
  return pathsOf(sources, /^src\/specs\/Native\w+\.ts$/).flatMap(path => {
    const schema = new TypeScriptParser().parseString(textOf(sources, path), path);
    const [name = ''] = Object.values<{ moduleName: string }>(schema.modules).map(
      spec => spec.moduleName
    );
    const header = objcGenerator.generate(config.name, schema, '', true).get(`${config.name}.h`);
    const java = javaGenerator.generate(config.name, schema, config.android.javaPackageName);
    return [
      ...iosFaults(sources, header, name, config.ios.modulesProvider[name]),
      ...[...java.values()].flatMap(file => androidFaults(sources, file)),
    ];
  });
}
