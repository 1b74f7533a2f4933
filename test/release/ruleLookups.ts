/** Counts the document lookups of security rules by expanding their functions. */

const CALL_PATTERN = /(?<![\w.$])(\w+)\(/;
const STATEMENT_PATTERN =
  /function (?<name>\w+)\((?<parameters>[^)]*)\) ?\{|allow (?<methods>[a-z, ]+): if (?<condition>[^;]*);|(?:match|service) (?<path>\S+) \{|\}/g;

/** Splits `text` from `start` at top-level commas, up to the unmatched closing bracket. */
function readUntilClosingBracket(text, start) {
  const items = [''];
  let depth = 0;
  for (let index = start; index < text.length; index += 1) {
    const character = text[index];
    depth +=
      Number('([{'.includes(character)) - Number(')]}'.includes(character));
    if (depth < 0) {
      return {items: items.map(item => item.trim()), end: index + 1};
    }
    if (character === ',' && depth === 0) {
      items.push('');
    } else {
      items[items.length - 1] += character;
    }
  }
  throw new Error(`Unclosed bracket before "${text.slice(start, start + 40)}"`);
}

function substituteVariables(expression, variables) {
  return expression.replace(
    /'[^']*'|(?<![\w./])\w+/g,
    word => variables.get(word) ?? word,
  );
}

function expandFunction({parameters, statements, scope}, values, lookups) {
  const variables = new Map(
    parameters.map((name, index) => [name, values[index]]),
  );
  let result;
  for (const statement of statements) {
    const [, name, expression] = statement.match(
      /^(?:let (\w+) =|return) (.*)$/,
    );
    result = expandCalls(
      substituteVariables(expression, variables),
      scope,
      lookups,
    );
    variables.set(name, result);
  }
  return result;
}

/** Inlines the functions of `scope` into `expression`, and adds each lookup to `lookups`. */
function expandCalls(expression, scope, lookups) {
  const match = expression.match(CALL_PATTERN);
  if (!match) {
    return expression;
  }
  const name = match[1];
  const {items, end} = readUntilClosingBracket(
    expression,
    match.index + match[0].length,
  );
  const values = items.map(item => expandCalls(item, scope, lookups));
  if (/^(get|exists)(After)?$/.test(name)) {
    // Firestore caches a document per request, so `exists` and `get` of one path are one lookup.
    lookups.add(`${name.endsWith('After')} ${values[0]}`);
  }
  const definition = scope
    .findLast(block => block.functions.has(name))
    ?.functions.get(name);
  return (
    expression.slice(0, match.index) +
    (definition
      ? expandFunction(definition, values, lookups)
      : `${name}(${values.join(', ')})`) +
    expandCalls(expression.slice(end), scope, lookups)
  );
}

function parseRules(source) {
  const text = source.replace(/(^|\s)\/\/.*/g, '').replace(/\s+/g, ' ');
  const pattern = new RegExp(STATEMENT_PATTERN);
  const rules = [];
  let scope = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const {name, parameters, methods, condition, path} = match.groups;
    if (name) {
      const {items, end} = readUntilClosingBracket(text, pattern.lastIndex);
      scope.at(-1).functions.set(name, {
        parameters: parameters.split(',').map(parameter => parameter.trim()),
        statements: items[0].split(/ ?; ?/).filter(Boolean),
        scope,
      });
      pattern.lastIndex = end;
    } else if (condition) {
      rules.push({methods, condition, scope});
    } else {
      scope = path
        ? [...scope, {path, functions: new Map()}]
        : scope.slice(0, -1);
    }
  }
  return rules;
}

/** Returns an upper bound for each `allow`: every branch counts, as if none short-circuited. */
export function countRuleLookups(source) {
  return parseRules(source).map(({methods, condition, scope}) => {
    const lookups = new Set();
    expandCalls(condition, scope, lookups);
    return {rule: `${methods} ${scope.at(-1).path}`, lookupCount: lookups.size};
  });
}
