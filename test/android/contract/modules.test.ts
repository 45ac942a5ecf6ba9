import {execSync} from 'node:child_process';
import {
  KOTLIN_DIRECTORY,
  ROOT_DIRECTORY,
  findCaptures,
  listFiles,
  readKotlinClass,
  readText,
} from './projectFiles';

const MODULE_NAMES = ['Clock', 'OverlayHost', 'Scheduler', 'UsageSource'];
const GENERATED_DIRECTORY = 'build/codegen-app/java/app/blockerquests/specs';
const CODEGEN_TIMEOUT_MS = 180_000;

const KOTLIN_TYPES: Record<string, string> = {
  void: 'Unit',
  boolean: 'Boolean',
  double: 'Double',
  '@Nullable Double': 'Double?',
};

function readGeneratedSpec(moduleName: string) {
  return readText(`${GENERATED_DIRECTORY}/Native${moduleName}Spec.java`);
}

function readKotlinModule(moduleName: string) {
  const pattern = new RegExp(`/${moduleName}Module\\.kt$`);
  return readText(listFiles(KOTLIN_DIRECTORY, pattern)[0]);
}

function readTypeScriptSpec(moduleName: string) {
  return readText(`src/shared/native/specs/Native${moduleName}.ts`);
}

function convertJavaType(javaType: string) {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Formats each as `name(ParameterType, …): ReturnType`, in Kotlin's types. */
function listAbstractMethods(java: string) {
  return [...java.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)]
    .map(([, returnType, name, parameters]) => {
      const types = [...parameters.matchAll(/(\S[^,]*) \w+(?:, |$)/g)].map(
        match => convertJavaType(match[1]),
      );
      return `${name}(${types.join(', ')}): ${convertJavaType(returnType)}`;
    })
    .sort();
}

/** Formats as `listAbstractMethods` does, and omits the lifecycle methods. */
function listOverrides(kotlin: string) {
  return [...kotlin.matchAll(/override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g)]
    .filter(([, name]) => !['initialize', 'invalidate'].includes(name))
    .map(([, name, parameters, returnType = 'Unit']) => {
      const types = [...parameters.matchAll(/: ([\w?]+)/g)].map(
        match => match[1],
      );
      return `${name}(${types.join(', ')}): ${returnType}`;
    })
    .sort();
}

/** Formats each field of the spec's records as `name: Boolean`, `Number` or `String`. */
function listRecordFields(typeScript: string) {
  const records = findCaptures(typeScript, /^type \w+ = \{([^}]*)\}/gm).join('');
  const fields = [...records.matchAll(/(\w+):\s+(\S+?)[\s;]/g)].map(
    ([, name, type]) =>
      `${name}: ${{boolean: 'Boolean', number: 'Number'}[type] ?? 'String'}`,
  );
  return [...new Set(fields)].sort();
}

/** Formats as `listRecordFields` does. */
function listWrittenFields(kotlin: string) {
  const fields = [...kotlin.matchAll(/\bput(\w+)\("(\w+)"/g)].map(
    ([, type, name]) => `${name}: ${type.replace(/Int|Double/, 'Number')}`,
  );
  return [...new Set(fields)].sort();
}

function listUnionMembers(typeScript: string, fieldName: string) {
  const [union] = findCaptures(
    typeScript,
    new RegExp(`\\b${fieldName}:([^;]*);`, 'g'),
  );
  return findCaptures(union, /'(\w+)'/g);
}

beforeAll(() => {
  execSync('npm run codegen', {cwd: ROOT_DIRECTORY});
}, CODEGEN_TIMEOUT_MS);

it('has a spec for exactly the four modules', () => {
  const specs = listFiles('src/shared/native/specs', /\.ts$/).map(readText);

  expect(findCaptures(specs.join(), /getEnforcing<Spec>\('(\w+)'/g)).toEqual(
    MODULE_NAMES,
  );
});

it('has Gradle generate the specs into the package that Kotlin imports', () => {
  expect(JSON.parse(readText('package.json')).codegenConfig).toMatchObject({
    jsSrcsDir: 'src/shared/native/specs',
    android: {javaPackageName: 'app.blockerquests.specs'},
  });
});

it('adds the package to the React host', () => {
  expect(readKotlinClass('app.blockerquests.MainApplication')).toContain(
    'add(BlockerPackage())',
  );
});

describe.each(MODULE_NAMES)('%s', moduleName => {
  it('extends its generated class', () => {
    expect(readKotlinModule(moduleName)).toMatch(
      new RegExp(`class ${moduleName}Module\\(.*\\) : Native${moduleName}Spec\\(`),
    );
  });

  it('overrides exactly the generated methods, with the same types', () => {
    expect(listOverrides(readKotlinModule(moduleName))).toEqual(
      listAbstractMethods(readGeneratedSpec(moduleName)),
    );
  });

  it('emits exactly the generated events', () => {
    const pattern = /\b(emitOn\w+)\(/g;

    expect(findCaptures(readKotlinModule(moduleName), pattern)).toEqual(
      findCaptures(readGeneratedSpec(moduleName), pattern),
    );
  });

  it("writes exactly the fields of the spec's records", () => {
    expect(listWrittenFields(readKotlinModule(moduleName))).toEqual(
      listRecordFields(readTypeScriptSpec(moduleName)),
    );
  });

  it('is created under its generated name', () => {
    expect(readKotlinClass('app.blockerquests.BlockerPackage')).toContain(
      `Native${moduleName}Spec.NAME -> ${moduleName}Module(`,
    );
  });

  it('is listed for the module info provider', () => {
    expect(readKotlinClass('app.blockerquests.BlockerPackage')).toContain(
      `Native${moduleName}Spec.NAME,`,
    );
  });
});

it('names the usage event types as the spec does', () => {
  const kotlin = readKotlinClass('app.blockerquests.usage.UsageEventReader');

  expect(findCaptures(kotlin, /-> "(\w+)"/g)).toEqual(
    listUnionMembers(readTypeScriptSpec('UsageSource'), 'type'),
  );
});

it('names the app roles as the spec does', () => {
  const kotlin = readKotlinClass('app.blockerquests.usage.AppCatalog');

  expect(findCaptures(kotlin, /-> "(\w+)"/g)).toEqual(
    listUnionMembers(readTypeScriptSpec('UsageSource'), 'role'),
  );
});

it('rejects with the code that the adapters map to a denied permission', () => {
  expect(readKotlinClass('app.blockerquests.runtime.Promises')).toContain(
    'DENIED_CODE = "denied"',
  );
});
