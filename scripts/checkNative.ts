// `npm run check:native`: checks the iOS and Android projects as far as possible
// without their SDKs. It compiles nothing.

import { checkAndroidManifest } from './nativeChecks/androidManifest';
import { checkAndroidResources } from './nativeChecks/androidResources';
import { checkAutolinking } from './nativeChecks/autolinking';
import { checkCodegen } from './nativeChecks/codegen';
import { checkPropertyLists } from './nativeChecks/propertyLists';
import { checkSourceSyntax } from './nativeChecks/sourceSyntax';
import { checkSurfaceModels } from './nativeChecks/surfaceModels';
import { checkWidgetExtension } from './nativeChecks/widgetExtension';
import { checkXcodeProject } from './nativeChecks/xcodeProject';

/** Each check throws on failure, and otherwise returns what it covered. */
const CHECKS: Record<string, () => string | Promise<string>> = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Swift and Kotlin syntax': checkSourceSyntax,
  'Xcode project': checkXcodeProject,
  'Property lists': checkPropertyLists,
  'Widget extension': checkWidgetExtension,
  'Swift and TypeScript models': checkSurfaceModels,
  'Android manifest': checkAndroidManifest,
  'Android resources': checkAndroidResources,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`ok    ${name}: ${await runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
