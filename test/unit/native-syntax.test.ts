import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseNativeSource, type SgNode } from '../support/native-parser';

const SOURCE_DIRECTORIES = ['modules', 'watch/apple/App'];

function listSources(extension: string) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(extension))
      .map((name) => path.join(directory, name)),
  );
}

/** The parser marks text that it cannot use as `ERROR`, and inserts a missing token with no text. */
function findSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  return node.children().flatMap(findSyntaxErrors);
}

describe.each([
  { language: 'swift', extension: '.swift', invalidSource: 'func run() { start(1 }' },
  { language: 'kotlin', extension: '.kt', invalidSource: 'fun run() { start(1 }' },
] as const)('$language', ({ language, extension, invalidSource }) => {
  test.each(listSources(extension))('%s parses', (filePath) => {
    const root = parseNativeSource(language, readFileSync(filePath, 'utf8'));
    expect(findSyntaxErrors(root)).toEqual([]);
  });

  test('a missing parenthesis is reported', () => {
    expect(findSyntaxErrors(parseNativeSource(language, invalidSource))).not.toEqual([]);
  });
});
