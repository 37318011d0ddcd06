// Compares our Swift and Kotlin with what codegen makes of the specs. On iOS no compiler does:
// a wrong selector or type shows only as a crash when the method is called.
import { codegenConfig, generatedCode } from './codegen';
import { captures, filesIn, missing, nativePackage, read, unless, type Check } from './project';

const swiftTypes: Record<string, string> = {
  'NSString *': 'String',
  'NSArray *': '[NSNumber]',
  'NSNumber *': 'NSNumber',
  double: 'Double',
  BOOL: 'Bool',
};
const kotlinTypes: Record<string, string> = { double: 'Double', boolean: 'Boolean' };

const signature = (name = '', types: string[], result = 'void'): string =>
  `${name}(${types.join(', ')}) -> ${result}`;

const parameterTypes = (parameters = ''): string[] =>
  captures(parameters, /:\s*(?:@escaping )?([\w[\]?]+)/g);

function protocolMethods(protocol: string): string[] {
  const inSwift = (type: string): string => swiftTypes[type] ?? type;
  return [...protocol.matchAll(/^- \(([^)]+)\)([^;]+);/gm)].map(([, result = '', rest = '']) => {
    const selector = captures(rest, /(\w+:)\(/g).join('') || rest;
    return signature(selector, captures(rest, /:\(([^)]+)\)/g).map(inSwift), inSwift(result));
  });
}

function swiftMethods(source: string): string[] {
  const methods = source.matchAll(/@objc\(([\w:]+)\)\s+public func \w+\(([^)]*)\)(?: -> (\w+))?/g);
  return [...methods].map(([, name, inside, result]) =>
    signature(name, parameterTypes(inside), result),
  );
}

function javaMethods(source: string): string[] {
  return [...source.matchAll(/public abstract void (\w+)\(([^)]*)\)/g)].map(
    ([, name, inside = '']) =>
      signature(
        name,
        captures(inside, /(\w+) \w+/g).map((type) => kotlinTypes[type] ?? type),
      ),
  );
}

function kotlinMethods(source: string): string[] {
  const methods = source.matchAll(/override fun (\w+)\(([^)]*)\)/g);
  return [...methods].map(([, name, inside]) => signature(name, parameterTypes(inside)));
}

function compare(owner: string, wanted: string[], found: string[]): string[] {
  return [
    ...unless(wanted.length > 0, `No methods were read from the spec of ${owner}`),
    ...missing(wanted, found, (method) => `${owner} lacks ${method}`),
    ...missing(found, wanted, (method) => `${owner} has ${method}, which its spec does not`),
  ];
}

export const checkNativeMethods: Check = (root) => {
  const config = codegenConfig(root, nativePackage);
  if (!config) return ['Our native package has no codegenConfig'];
  const generated = generatedCode(root, nativePackage, config);
  const sources = filesIn(root, nativePackage, /\.(swift|kt|mm)$/).map((path) => read(root, path));
  const sourceWith = (text: string): string =>
    sources.find((source) => source.includes(text)) ?? '';

  return filesIn(root, `${nativePackage}/src`, /\/Native\w+\.ts$/).flatMap((path) => {
    const spec = `${captures(path, /(\w+)\.ts$/g)[0]}Spec`;
    const [name = ''] = captures(read(root, path), /<Spec>\('(\w+)'\)/g);
    const [protocol] = captures(
      generated.join(''),
      new RegExp(`@protocol ${spec} (.*?)@end`, 'gs'),
    );
    const javaClass = generated.find((code) => code.includes(`abstract class ${spec} `));

    const onIos = (protocol: string): string[] => [
      ...compare(
        `Swift's ${name}`,
        protocolMethods(protocol),
        swiftMethods(sourceWith(`@objc(${name})`)),
      ),
      ...unless(sourceWith(`TURBO_MODULE(${name}, ${spec}JSI)`) !== '', `${name} has no glue`),
      ...unless(config.ios?.modulesProvider?.[name] === name, `${name} is not in modulesProvider`),
    ];
    const onAndroid = (javaClass: string): string[] => {
      const source = sourceWith(`: ${spec}(context)`);
      const [className] = captures(source, /^class (\w+)/gm);
      const isListed = sourceWith(`${spec}.NAME to ::${className},`) !== '';
      return [
        ...compare(`Kotlin's ${name}`, javaMethods(javaClass), kotlinMethods(source)),
        ...unless(isListed, `${name} is not in HomeGuidePackage`),
      ];
    };
    return [
      ...unless(Boolean(protocol ?? javaClass), `Codegen made nothing of ${path}`),
      ...(protocol ? onIos(protocol) : []),
      ...(javaClass ? onAndroid(javaClass) : []),
    ];
  });
};
