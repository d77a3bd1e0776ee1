const ts = require('typescript');

/** The functions and events of the interface in a `*-module.ts` file. */
function declaredInTypeScript(source) {
  const file = ts.createSourceFile('module.ts', source, ts.ScriptTarget.Latest, true);
  const contract = file.statements
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text.endsWith('Module'));

  const functions = {};
  const events = [];
  for (const { name, parameters, type } of contract.members) {
    // Expo gives every module `addListener`. Swift declares only the event.
    if (name.text === 'addListener') {
      events.push(parameters[0].type.literal.text);
    } else {
      const isAsync = type.getText().startsWith('Promise<');
      functions[name.text] = { isAsync, argumentCount: parameters.length };
    }
  }
  return { name: contract.name.text, functions, events };
}

/** `AsyncFunction("name") { @MainActor [weak self] (a: A, b: B)`, all optional after the brace. */
const SWIFT_FUNCTION =
  /\b(Async)?Function\("(\w+)"\)\s*\{\s*(?:@\w+\s+)*(?:\[[^\]]*\]\s*)?(?:\(([^)]*)\))?/g;

/** The same for a Swift module, whose closures must give each argument's type. */
function declaredInSwift(source) {
  const code = source.replace(/^\s*\/\/.*$/gm, '');

  const functions = {};
  for (const [, async, name, parameters = ''] of code.matchAll(SWIFT_FUNCTION)) {
    const fromJavaScript = parameters.split(',').filter((text) => /: (?!Promise\b)/.test(text));
    functions[name] = { isAsync: async !== undefined, argumentCount: fromJavaScript.length };
  }
  return {
    name: (code.match(/\bName\("(\w+)"\)/) ?? code.match(/class (\w+): Module\b/))?.[1],
    functions,
    events: code.match(/\bEvents\(([^)]*)\)/)?.[1].match(/\w+/g) ?? [],
  };
}

module.exports = { declaredInSwift, declaredInTypeScript };
