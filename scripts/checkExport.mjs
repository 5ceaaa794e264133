// Prints the size of each exported platform, and fails if a bundle holds development code or is
// over its budget. Run it through `npm run export`.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const BUDGET_MB = { ios: 6.2, android: 7.1 };
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|benchmark|server)\/|\.test\.tsx?$/;

function readExportedJson(fileName) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function measureMegabytes(fileNames) {
  const sizes = fileNames.map((fileName) => statSync(path.join(EXPORT_DIRECTORY, fileName)).size);
  return sizes.reduce((sum, size) => sum + size, 0) / 1e6;
}

const { fileMetadata } = readExportedJson('metadata.json');

for (const [platform, budgetMb] of Object.entries(BUDGET_MB)) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecodeMb = measureMegabytes([bundle]);
  const assetsMb = measureMegabytes([...new Set(assets.map((asset) => asset.path))]);
  const totalMb = bytecodeMb + assetsMb;
  console.log(
    `${platform}: ${totalMb.toFixed(2)} MB (bytecode ${bytecodeMb.toFixed(2)}, assets ${assetsMb.toFixed(2)})`,
  );

  const { sources } = readExportedJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  if (totalMb > budgetMb) {
    throw new RangeError(`The ${platform} export exceeds its budget of ${budgetMb} MB`);
  }
}
