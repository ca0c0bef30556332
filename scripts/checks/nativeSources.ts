// Checks the native source that this project writes or patches. Parsing finds no type errors.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { it } from 'node:test';

import Parser from 'web-tree-sitter';

import { readProjectFile, resolveProjectPath } from '../projectFiles';

const WIDGET_DIRECTORY = 'targets/widget';
const QUICK_ACTIONS_DIRECTORY = 'node_modules/expo-quick-actions';

const PATCHED_FILES = [
  {
    filePath: 'node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m',
    grammar: 'objc',
    addedCode: 'calendar.timeZone = [NSTimeZone timeZoneForSecondsFromGMT:0];',
  },
  {
    filePath: `${QUICK_ACTIONS_DIRECTORY}/ios/AppDelegate.swift`,
    grammar: 'swift',
    addedCode: 'initialAction = shortcutItem',
  },
  {
    filePath: `${QUICK_ACTIONS_DIRECTORY}/android/src/main/java/expo/modules.quickactions/QuickActionsReactActivityLifecycleListener.kt`,
    grammar: 'kotlin',
    addedCode: 'ExpoQuickActionsModule.handleShortcutIntent(it)',
  },
];

async function findSyntaxErrors(source: string, grammar: string): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
  parser.setLanguage(await Parser.Language.load(grammarPath));
  return listErrors(parser.parse(source).rootNode);
}

function listErrors(node: Parser.SyntaxNode): string[] {
  if (node.isError || node.isMissing) {
    return [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 80) || node.type}`];
  }
  return node.hasError ? node.children.flatMap(listErrors) : [];
}

it('the parser reports invalid Swift', async () => {
  assert.notDeepEqual(await findSyntaxErrors('struct Clock { let hour: = }', 'swift'), []);
});

for (const fileName of readdirSync(resolveProjectPath(WIDGET_DIRECTORY))) {
  if (!fileName.endsWith('.swift')) continue;
  it(`${WIDGET_DIRECTORY}/${fileName} parses`, async () => {
    const source = readProjectFile(WIDGET_DIRECTORY, fileName);
    assert.deepEqual(await findSyntaxErrors(source, 'swift'), []);
  });
}

for (const { filePath, grammar, addedCode } of PATCHED_FILES) {
  it(`${filePath} is patched`, () => {
    assert.ok(readProjectFile(filePath).includes(addedCode), `expected to find "${addedCode}"`);
  });

  it(`${filePath} parses`, async () => {
    assert.deepEqual(await findSyntaxErrors(readProjectFile(filePath), grammar), []);
  });
}
