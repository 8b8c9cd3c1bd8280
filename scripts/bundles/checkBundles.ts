import { findBundleProblems } from './findBundleProblems';
import { readExportedBundles } from './readExportedBundles';

for (const { platform, sizeBytes, sources } of readExportedBundles()) {
  console.log(`${platform} bundle: ${sizeBytes} bytes from ${sources.length} files`);
  for (const problem of findBundleProblems(sizeBytes, sources)) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
