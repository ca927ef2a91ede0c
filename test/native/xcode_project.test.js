/** @jest-environment node */
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {projectFiles} from './project_files';

const PROJECT_PATH = 'ios/Jotfold.xcodeproj/project.pbxproj';
const TARGET_NAMES = ['Jotfold', 'JotfoldWidget'];
const BUILT_FILE = /^.*?\.(swift|m|xcassets|storyboard|xcprivacy)(?=\/|$)/;
const PLUGINS_DESTINATION = 13;

function parseProject(files) {
  return parse(files.getText(PROJECT_PATH));
}

function findTarget({objects}, targetName) {
  return Object.values(objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
}

function listPhaseFileIds({objects}, target, isSelectedPhase) {
  return target.buildPhases
    .map(id => objects[id])
    .filter(isSelectedPhase)
    .flatMap(phase => phase.files)
    .map(id => objects[id].fileRef);
}

/** Returns the repository path of a file reference or group. */
function getPath(project, id) {
  const {objects} = project;
  const parentId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  const directory = parentId ? getPath(project, parentId) : 'ios';
  return path.posix.join(directory, objects[id].path ?? '');
}

function listDanglingIds(files) {
  const {objects} = parseProject(files);
  return files
    .listMatches(/\.(pbxproj|xcscheme)$/, /\b([0-9A-F]{24})\b/g)
    .filter(id => !(id in objects));
}

/** A target builds the files of its own directory and of Shared/. */
function listMembershipErrors(files) {
  const project = parseProject(files);
  return TARGET_NAMES.flatMap(targetName => {
    const expectedPaths = files
      .listPaths(new RegExp(`^ios/(${targetName}|Shared)/`))
      .flatMap(filePath => BUILT_FILE.exec(filePath)?.[0] ?? []);
    const builtPaths = listPhaseFileIds(
      project,
      findTarget(project, targetName),
      ({isa}) => /^PBX(Sources|Resources)BuildPhase$/.test(isa),
    ).map(id => getPath(project, id));
    return [
      ...expectedPaths
        .filter(filePath => !builtPaths.includes(filePath))
        .map(filePath => `${targetName} omits ${filePath}`),
      ...builtPaths
        .filter(filePath => !expectedPaths.includes(filePath))
        .map(filePath => `${targetName} must not build ${filePath}`),
    ];
  });
}

function isWidgetEmbedded(files) {
  const project = parseProject(files);
  const [app, widget] = TARGET_NAMES.map(name => findTarget(project, name));
  const embeddedIds = listPhaseFileIds(
    project,
    app,
    phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION,
  );
  const dependencies = app.dependencies.map(
    id => project.objects[project.objects[id].target],
  );
  return (
    embeddedIds.includes(widget.productReference) &&
    dependencies.includes(widget)
  );
}

function listMissingSettingFiles(files) {
  return files
    .listMatches(
      /\.pbxproj$/,
      /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g,
    )
    .filter(filePath => !files.hasFile(`ios/${filePath}`));
}

function listMissingAssets(files) {
  const missingImages = files
    .listPaths(/\.xcassets\/.*Contents\.json$/)
    .flatMap(filePath =>
      (JSON.parse(files.getText(filePath)).images ?? [])
        .filter(({filename}) => filename)
        .map(({filename}) => filePath.replace('Contents.json', filename)),
    )
    .filter(filePath => !files.hasFile(filePath));
  const missingSets = files
    .listMatches(
      /\.(swift|storyboard)$/,
      /(?:Color\(|image=|"backgroundColor" name=)"(\w+)"/g,
    )
    .filter(
      name => files.listPaths(new RegExp(`/${name}\\.\\w+set/`)).length === 0,
    );
  return [...missingImages, ...missingSets];
}

test('every object id in the project and its scheme is defined', () => {
  expect(listDanglingIds(projectFiles)).toEqual([]);
});

test('the id check reports a build file whose definition is removed', () => {
  const files = projectFiles.copyWithReplacement(
    PROJECT_PATH,
    /.*Theme\.swift in Sources \*\/ = .*\n/,
    '',
  );

  expect(listDanglingIds(files)).toHaveLength(1);
});

test('each target builds exactly its own and the shared files', () => {
  expect(listMembershipErrors(projectFiles)).toEqual([]);
});

test('the membership check reports a source file that is in no target', () => {
  const files = projectFiles.copyWithFile('ios/JotfoldWidget/Extra.swift', '');

  expect(listMembershipErrors(files)).toEqual([
    'JotfoldWidget omits ios/JotfoldWidget/Extra.swift',
  ]);
});

test('the membership check reports a built file that does not exist', () => {
  const files = projectFiles.copyWithoutFile('ios/Jotfold/JotfoldModule.m');

  expect(listMembershipErrors(files)).toEqual([
    'Jotfold must not build ios/Jotfold/JotfoldModule.m',
  ]);
});

test('the app depends on the widget extension and embeds it', () => {
  expect(isWidgetEmbedded(projectFiles)).toBe(true);
});

test('the embedding check fails without the copy phase', () => {
  const files = projectFiles.copyWithReplacement(
    PROJECT_PATH,
    /\w+ \/\* Embed Foundation Extensions \*\/,/,
    '',
  );

  expect(isWidgetEmbedded(files)).toBe(false);
});

test('every Info.plist and entitlements setting names a file', () => {
  expect(listMissingSettingFiles(projectFiles)).toEqual([]);
});

test('the settings check reports a missing entitlements file', () => {
  const files = projectFiles.copyWithoutFile(
    'ios/Jotfold/Jotfold.entitlements',
  );

  expect(listMissingSettingFiles(files)).toContain(
    'Jotfold/Jotfold.entitlements',
  );
});

test('every named image and color is in an asset catalog', () => {
  expect(listMissingAssets(projectFiles)).toEqual([]);
});

test('the asset check reports an unknown color', () => {
  const files = projectFiles.copyWithReplacement(
    'Theme.swift',
    '"border"',
    '"outline"',
  );

  expect(listMissingAssets(files)).toEqual(['outline']);
});
