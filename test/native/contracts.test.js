/** @jest-environment node */
// Checks the names and values that JavaScript, Swift and Kotlin must share.
import {name as componentName} from '../../app.json';
import {createFolderSnapshot} from '../../src/sync/widgets_snapshots';
import tokens from '../../src/theme/tokens.json';
import {LINK_PREFIX} from '../../src/utils/deep_links';
import {projectFiles} from './project_files';

// Methods are written as name/argumentCount.
const IOS_ONLY_METHODS = [
  'copyImagesToClipboard/1',
  'getCameraAuthorizationStatus/0',
  'requestCameraAccess/0',
];
const ANDROID_ONLY_METHODS = ['setLaunchTheme/1'];
const FIELDS_UNUSED_BY_WIDGETS = ['color', 'deadlineLabel', 'updatedAt'];

function sortUnique(values) {
  return [...new Set(values)].sort();
}

/** Returns "name/argumentCount" for `name(list`; promise parameters do not count. */
function getSignature(declaration) {
  const [, name, list] = /^(\w+)\(([^]*)$/.exec(declaration);
  const parameters = list
    .split(',')
    .filter(text => text.trim() !== '' && !text.includes('Promise'));
  return `${name}/${parameters.length}`;
}

function listCalledSignatures(files, excludedMethods) {
  return files
    .listMatches(/^src\/api\//, /JotfoldModule\.(\w+\((?:[^()]|\([^()]*\))*)/g)
    .map(getSignature)
    .filter(signature => !excludedMethods.includes(signature));
}

function listSwiftMethods(files) {
  return files.listMatches(/JotfoldModule\.swift$/, /@objc func (\w+\([^)]*)/g);
}

function listSwiftSelectors(files) {
  return listSwiftMethods(files).map(declaration =>
    declaration
      .replace(/\(\s*_ \w+/, '')
      .match(/\w+:/g)
      .join(''),
  );
}

function listExportedSelectors(files) {
  return files
    .listMatches(/JotfoldModule\.m$/, /RCT_EXTERN_METHOD\(([^]*?)\)\n\n/g)
    .map(declaration => declaration.match(/\w+:/g).join(''));
}

function listJsonFields() {
  const folder = {id: 'id', name: 'Work', color: 'blue', noteCount: 0};
  const snapshot = createFolderSnapshot(folder, []);
  return [
    'snapshots',
    'deletedKeys',
    ...Object.keys(snapshot),
    ...Object.keys(snapshot.colors),
  ].filter(name => !FIELDS_UNUSED_BY_WIDGETS.includes(name));
}

/** Returns "theme name #RRGGBB" for each color that a native project defines. */
function listNativeColors(files) {
  const iosColors = files.listPaths(/\.colorset\//).flatMap(filePath =>
    JSON.parse(files.getText(filePath)).colors.map(({appearances, color}) => {
      const {red, green, blue} = color.components;
      const [, name] = /(\w+)\.colorset/.exec(filePath);
      const hex = `#${red}${green}${blue}`.replaceAll('0x', '');
      return `${appearances ? 'dark' : 'light'} ${name} ${hex}`;
    }),
  );
  const androidColors = [
    ['light', /values\/colors\.xml$/],
    ['dark', /values-night\/colors\.xml$/],
  ].flatMap(([theme, pathPattern]) =>
    files
      .listMatches(pathPattern, /<color name="(.*)</g)
      .map(text => text.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()))
      .map(text => `${theme} ${text.replace('">', ' ')}`),
  );
  return [...iosColors, ...androidColors];
}

function getTokenColor(nativeColor) {
  const [theme, name] = nativeColor.split(' ');
  return `${theme} ${name} ${tokens[theme][name]}`;
}

// `listValues` returns lists that must hold the same values, and `defect` is a
// replacement that breaks the agreement.
const CONTRACTS = [
  {
    name: 'URL scheme',
    listValues: files => [
      [LINK_PREFIX.replace('://', '')],
      files.listMatches(/Info\.plist$/, /URLSchemes<[^]*?<string>(\w+)/g),
      files.listMatches(/Manifest\.xml$/, /android:scheme="(\w+)"/g),
      files.listMatches(/^(ios|android)\//, /[">](?!https?:)(\w+):\/\//g),
    ],
    defect: ['shortcuts.xml', 'jotfold://', 'notes://'],
  },
  {
    name: 'App Group',
    listValues: files =>
      [
        /Jotfold\.entitlements$/,
        /JotfoldWidget\.entitlements$/,
        /WidgetStorage\.swift$/,
      ].map(pathPattern => files.listMatches(pathPattern, /(group\.[\w.]+)/g)),
    defect: ['JotfoldWidget.entitlements', 'group.app', 'group.com'],
  },
  {
    name: 'root component name',
    listValues: files => [
      [componentName],
      files.listMatches(/\.swift$/, /withModuleName: "(\w+)"/g),
      files.listMatches(/\.kt$/, /getMainComponentName.*"(\w+)"/g),
    ],
    defect: ['MainActivity.kt', '"Jotfold"', '"Notes"'],
  },
  {
    name: 'native module name',
    listValues: files => [
      files.listMatches(/^src\/api\//, /\{(\w+)\} = NativeModules/g),
      files.listMatches(/\.swift$/, /@objc\((\w+)\)/g),
      files.listMatches(/\.m$/, /RCT_EXTERN_MODULE\((\w+)/g),
      files.listMatches(/Module\.kt$/, /val NAME = "(\w+)"/g),
    ],
    defect: ['JotfoldModule.kt', '"JotfoldModule"', '"Module"'],
  },
  {
    name: 'iOS module methods',
    listValues: files => [
      [
        ...listCalledSignatures(files, ANDROID_ONLY_METHODS),
        ...IOS_ONLY_METHODS,
      ],
      listSwiftMethods(files).map(getSignature),
    ],
    defect: ['WidgetBridge.js', 'Document(name, json);', 'Document(json);'],
  },
  {
    name: 'Objective-C selectors',
    listValues: files => [
      listSwiftSelectors(files),
      listExportedSelectors(files),
    ],
    defect: ['JotfoldModule.m', 'json:', 'text:'],
  },
  {
    name: 'Android module methods',
    listValues: files => [
      [
        ...listCalledSignatures(files, IOS_ONLY_METHODS),
        ...ANDROID_ONLY_METHODS,
      ],
      files
        .listMatches(/\.kt$/, /@ReactMethod\s+fun (\w+\([^)]*)/g)
        .map(getSignature),
    ],
    defect: ['JotfoldModule.kt', /@ReactMethod\n/, ''],
  },
  {
    name: 'document names',
    listValues: files => [
      files.listMatches(/^src\/sync\//, /IfChanged\(widgetBridge, '(\w+)'/g),
      files.listMatches(/\.swift$/, /readDocument\(name: "(\w+)"/g),
      files.listMatches(/\.kt$/, /readDocument\("(\w+)"/g),
    ],
    defect: ['WidgetStorage.kt', '"catalog"', '"catalogue"'],
  },
  {
    name: 'snapshot fields',
    listValues: files => [
      listJsonFields(),
      files.listMatches(/WidgetSnapshot\.swift$/, /let (\w+):/g),
      files.listMatches(/WidgetSnapshot\.kt$/, /json\.\w+\("(\w+)"/g),
    ],
    defect: ['WidgetSnapshot.swift', 'let lineLinks', 'let links'],
  },
  {
    name: 'theme colors',
    listValues: files => [
      listNativeColors(files).map(getTokenColor),
      listNativeColors(files),
    ],
    defect: ['values-night/colors.xml', /#\w+/, '#000000'],
  },
];

describe.each(CONTRACTS)('$name', ({listValues, defect}) => {
  test('all languages agree', () => {
    const [expectedValues, ...otherLists] =
      listValues(projectFiles).map(sortUnique);

    expect(expectedValues).not.toEqual([]);
    expect(otherLists).toEqual(otherLists.map(() => expectedValues));
  });

  test(`the check detects a defect in ${defect[0]}`, () => {
    const files = projectFiles.copyWithReplacement(...defect);

    const [expectedValues, ...otherLists] = listValues(files).map(sortUnique);

    expect(otherLists).not.toEqual(otherLists.map(() => expectedValues));
  });
});
