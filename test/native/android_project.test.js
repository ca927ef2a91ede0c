/** @jest-environment node */
import {projectFiles} from './project_files';

const ANDROID_XML = /^android\/.*\.xml$/;
const SOURCE_DIRECTORY = 'android/app/src/main/java';
const REMOTE_LAYOUT = /\/layout\/widget_(?!configuration)/;
const REMOTE_VIEW_ELEMENTS =
  'FrameLayout ImageView LinearLayout TextView include'.split(' ');
const FORBIDDEN_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

// AppCompat, a dependency of React Native, defines the abc_ resources.
const LIBRARY_RESOURCE = /^\w+\/abc_/;

/** Returns "type/name" for each defined resource. */
function listResources(files) {
  const fileResources = files
    .listPaths(/\/res\/(?!values)/)
    .map(filePath => filePath.replace(/.*\/res\/([a-z]+).*\/(\w+).*/, '$1/$2'));
  const valueResources = files
    .listMatches(/\/res\/values\//, /^ {4}<(\w+ name=".*?)>/gm)
    .map(tag => {
      const [, element, name] = /^(\w+) name="(.+?)"/.exec(tag);
      return `${/type="(\w+)"/.exec(tag)?.[1] ?? element}/${name}`;
    });
  const ids = files.listMatches(ANDROID_XML, /"@\+(id\/\w+)"/g);
  return [...fileResources, ...valueResources, ...ids];
}

function listUnresolvedResources(files) {
  const resources = listResources(files);
  const references = [
    ...files.listMatches(ANDROID_XML, /[">]@([a-z]+\/[\w.]+)/g),
    ...files
      .listMatches(/\.kt$/, /(?<![\w.])R\.(\w+\.\w+)/g)
      .map(reference => reference.replace('.', '/')),
    ...files
      .listMatches(/^src\/api\//, /smallIcon: '(\w+)'/g)
      .map(name => `drawable/${name}`),
  ];
  return references.filter(
    reference =>
      !resources.includes(reference) && !LIBRARY_RESOURCE.test(reference),
  );
}

function listUnresolvedClasses(files) {
  const classNames = [
    ...files
      .listMatches(/AndroidManifest\.xml$/, /android:name="(\.[\w.]+)"/g)
      .map(relativeName => `app.jotfold${relativeName}`),
    ...files.listMatches(ANDROID_XML, /:(?:configure|targetClass)="(.+?)"/g),
    ...files.listMatches(/\.kt$/, /^import (app\.jotfold\.(?!R$).+)$/gm),
  ];
  return classNames.filter(className => {
    const [, packageName, simpleName] = /^(.*)\.(\w+)$/.exec(className);
    const filePath = `${SOURCE_DIRECTORY}/${className.replaceAll('.', '/')}.kt`;
    const declaration = new RegExp(
      `^package ${packageName}\n[^]*^class ${simpleName}\\b`,
      'm',
    );
    return !declaration.test(files.getText(filePath) ?? '');
  });
}

function listUnsupportedWidgetViews(files) {
  return files
    .listMatches(REMOTE_LAYOUT, /<([\w.]+)/g)
    .filter(element => !REMOTE_VIEW_ELEMENTS.includes(element));
}

function listForbiddenReleasePermissions(files) {
  const removedPermissions = files.listMatches(
    /\/(main|release)\/AndroidManifest\.xml$/,
    /permission\.(\w+)"\s+tools:node="remove"/g,
  );
  return FORBIDDEN_PERMISSIONS.filter(
    permission => !removedPermissions.includes(permission),
  );
}

test('every resource reference resolves', () => {
  expect(listUnresolvedResources(projectFiles)).toEqual([]);
});

test.each([
  ['widget_folder.xml', '@string/new_note', '@string/typo', 'string/typo'],
  ['WidgetRenderer.kt', 'R.id.rows', 'R.id.typo', 'id/typo'],
  ['values/styles.xml', '@color/surface', '@color/typo', 'color/typo'],
])(
  'the resource check reports an unknown reference in %s',
  (suffix, text, replacement, expectedReference) => {
    const files = projectFiles.copyWithReplacement(suffix, text, replacement);

    expect(listUnresolvedResources(files)).toEqual([expectedReference]);
  },
);

test('every class that the manifest, a resource or an import names exists', () => {
  expect(listUnresolvedClasses(projectFiles)).toEqual([]);
});

test('the class check reports a renamed receiver', () => {
  const files = projectFiles.copyWithReplacement(
    'NotesWidgetProvider.kt',
    'class NotesWidgetProvider',
    'class Renamed',
  );

  expect(listUnresolvedClasses(files)).toContain(
    'app.jotfold.widget.NotesWidgetProvider',
  );
});

test('widget layouts use only views that RemoteViews supports', () => {
  expect(listUnsupportedWidgetViews(projectFiles)).toEqual([]);
});

test('the layout check reports a plain View', () => {
  const files = projectFiles.copyWithReplacement(
    'widget_folder.xml',
    '<ImageView',
    '<View',
  );

  expect(listUnsupportedWidgetViews(files)).toEqual(['View']);
});

test('a release build removes the network and storage permissions', () => {
  expect(listForbiddenReleasePermissions(projectFiles)).toEqual([]);
});

test('the permission check reports INTERNET without the release manifest', () => {
  const files = projectFiles.copyWithoutFile(
    'android/app/src/release/AndroidManifest.xml',
  );

  expect(listForbiddenReleasePermissions(files)).toEqual(['INTERNET']);
});
