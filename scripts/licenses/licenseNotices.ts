import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readProjectFile, resolveProjectPath } from '../projectFiles';

interface LockedPackage {
  license: string;
  dependencies?: Record<string, string>;
}

/** The packages that share one licence text, apart from their copyright lines. */
interface LibraryNotice {
  /** The SPDX identifier of the first package. */
  license: string;
  packageNames: string[];
  copyrights: string[];
  terms: string;
}

interface LicenseNotices {
  cldr: string;
  onest: string;
  libraries: LibraryNotice[];
}

/** Production dependencies that run only at build time. Their dependencies are skipped too. */
const BUILD_TOOL_PATTERNS = [
  /^@(expo|types|jest)\//,
  /^@babel\/(?!runtime$)/,
  /^@bacons\/xcode$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-|metro-(?!runtime$)|expo-dev-)/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler|react-devtools-core)$/,
  /^(commander|debug|glob|pretty-format|schema-utils|semver|tinyglobby|ws|xml2js|yargs)$/,
];

const COPYRIGHT_PATTERN = /^Copyright (\(c\)|©|\d).*$/gim;
const MIT_TITLE_PATTERN = /^(The )?MIT License( \(MIT\))?$/gim;

/** Collects the licence texts of the data, the font and the npm packages that ship in the app. */
export function buildLicenseNotices(): LicenseNotices {
  return {
    cldr: unwrapParagraphs(readTextFile('data/LICENSE-CLDR')),
    onest: unwrapParagraphs(readTextFile('node_modules/@expo-google-fonts/onest/LICENSE_FONT')),
    libraries: buildLibraryNotices(),
  };
}

function buildLibraryNotices(): LibraryNotice[] {
  const noticesByTerms = new Map<string, LibraryNotice>();
  for (const [directory, { license }] of getShippedPackages()) {
    const text = readLicenseText(directory) ?? `${license}: https://spdx.org/licenses/${license}`;
    const terms = unwrapParagraphs(
      text.replace(COPYRIGHT_PATTERN, '').replace(MIT_TITLE_PATTERN, ''),
    );
    const notice = noticesByTerms.get(terms) ?? { license, packageNames: [], copyrights: [] };
    const packageName = directory.split('node_modules/').at(-1)!;
    noticesByTerms.set(terms, {
      license: notice.license,
      packageNames: mergeSortedValues(notice.packageNames, [packageName]),
      copyrights: mergeSortedValues(notice.copyrights, text.match(COPYRIGHT_PATTERN) ?? []),
      terms,
    });
  }
  return [...noticesByTerms.values()];
}

/** Returns the transitive production dependencies of the app by directory, without build tools. */
function getShippedPackages(): Map<string, LockedPackage> {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readTextFile('package-lock.json'),
  ).packages;
  const shippedPackages = new Map([['', lockedPackages['']!]]);

  // A Map iterator also visits the entries that are added during the loop.
  for (const [parentDirectory, { dependencies = {} }] of shippedPackages) {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      let directory = path.posix.join(parentDirectory, 'node_modules', name);
      if (!lockedPackages[directory]) directory = `node_modules/${name}`;
      shippedPackages.set(directory, lockedPackages[directory]!);
    }
  }
  shippedPackages.delete('');
  return shippedPackages;
}

function readLicenseText(packageDirectory: string): string | null {
  const fileName = readdirSync(resolveProjectPath(packageDirectory)).find((name) =>
    /^licen[cs]e(\.md|\.txt)?$/i.test(name),
  );
  return fileName ? readTextFile(path.join(packageDirectory, fileName)) : null;
}

function readTextFile(relativePath: string): string {
  return readProjectFile(relativePath).replaceAll('\r\n', '\n');
}

/** Joins hard-wrapped lines and removes horizontal rules, so that the text reflows on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^\s*[-=]{3,}$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function mergeSortedValues(values: string[], addedValues: string[]): string[] {
  return [...new Set([...values, ...addedValues.map((value) => value.trim())])].sort();
}
