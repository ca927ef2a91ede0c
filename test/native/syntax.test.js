/** @jest-environment node */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import plist from '@expo/plist';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {projectFiles} from './project_files';

registerDynamicLanguage({kotlin, swift});

/** Tree-sitter recovers with an ERROR node or by inserting an empty token. */
function hasSyntaxError(node) {
  const children = node.children();
  return (
    node.kind() === 'ERROR' ||
    (children.length === 0 && node.text() === '') ||
    children.some(hasSyntaxError)
  );
}

function parseSource(language, text) {
  if (hasSyntaxError(parse(language, text).root())) {
    throw new SyntaxError(`Invalid ${language} source.`);
  }
}

function parseXml(text) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  parser.parseFromString(text, 'text/xml');
}

const PARSERS = [
  [/\.swift$/, text => parseSource('swift', text)],
  [/\.kt$/, text => parseSource('kotlin', text)],
  [/\.(xml|storyboard|xcscheme|plist|entitlements|xcprivacy)$/, parseXml],
  [/\.(plist|entitlements|xcprivacy)$/, text => plist.parse(text)],
  [/\.json$/, text => JSON.parse(text)],
];

function listUnparsablePaths(files) {
  return PARSERS.flatMap(([pathPattern, parseText]) =>
    files.listPaths(pathPattern).filter(filePath => {
      try {
        parseText(files.getText(filePath));
        return false;
      } catch {
        return true;
      }
    }),
  );
}

test('every native source, XML, property list and JSON file parses', () => {
  expect(listUnparsablePaths(projectFiles)).toEqual([]);
});

test.each([
  ['a missing brace', 'FolderView.swift', /}\n$/, ''],
  ['a missing parenthesis', 'SceneDelegate.swift', 'ler(true)', 'ler(true'],
  ['a missing brace', 'JotfoldModule.kt', /}\n$/, ''],
  ['a missing parenthesis', 'ShortcutActivity.kt', 'finish()', 'finish('],
  ['an unclosed element', 'values/strings.xml', '</string>', ''],
  ['an unknown prefix', 'widget_note.xml', 'android:id', 'droid:id'],
  ['a value without a key', 'Jotfold/Info.plist', /<key>.*<\/key>/, ''],
  ['a missing comma', 'text.colorset/Contents.json', ',', ''],
])('the check reports %s in %s', (_, suffix, pattern, replacement) => {
  const files = projectFiles.copyWithReplacement(suffix, pattern, replacement);

  expect(listUnparsablePaths(files)).toEqual([expect.stringContaining(suffix)]);
});
