import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const GENERATED_DIRECTORIES = ['Pods', 'build', 'xcuserdata'];
const BINARY_FILE = /\.png$/;

function listPaths(directory) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {withFileTypes: true})
    .filter(({name}) => !name.startsWith('.'))
    .filter(({name}) => !GENERATED_DIRECTORIES.includes(name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listPaths(entryPath) : [entryPath];
    });
}

/** An immutable in-memory copy of files, keyed by their repository paths. */
class ProjectFiles {
  #texts;

  constructor(texts) {
    this.#texts = texts;
  }

  hasFile(filePath) {
    return this.#texts.has(filePath);
  }

  getText(filePath) {
    return this.#texts.get(filePath);
  }

  listPaths(pattern) {
    return [...this.#texts.keys()].filter(filePath => pattern.test(filePath));
  }

  /** Returns capture group 1 of each match of `pattern` in the matching files. */
  listMatches(pathPattern, pattern) {
    return this.listPaths(pathPattern).flatMap(filePath =>
      [...this.getText(filePath).matchAll(pattern)].map(match => match[1]),
    );
  }

  copyWithFile(filePath, text) {
    return new ProjectFiles(new Map(this.#texts).set(filePath, text));
  }

  copyWithoutFile(filePath) {
    const texts = new Map(this.#texts);
    texts.delete(filePath);
    return new ProjectFiles(texts);
  }

  /** Replaces the first match of `pattern` in the file whose path ends with `suffix`. */
  copyWithReplacement(suffix, pattern, replacement) {
    const filePath = [...this.#texts.keys()].find(key => key.endsWith(suffix));
    const text = this.getText(filePath).replace(pattern, replacement);
    if (text === this.getText(filePath)) {
      throw new Error(`${filePath} does not contain ${pattern}.`);
    }
    return this.copyWithFile(filePath, text);
  }
}

function readText(filePath) {
  return BINARY_FILE.test(filePath)
    ? ''
    : fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export const projectFiles = new ProjectFiles(
  new Map(
    ['android/app/src', 'ios', 'src/api', 'src/sync']
      .flatMap(listPaths)
      .map(filePath => [filePath, readText(filePath)]),
  ),
);
