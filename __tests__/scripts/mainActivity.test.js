// The Android activity that the config plugins generate from Expo's template. It needs no native SDK.

import { execFileSync } from 'node:child_process';

import withoutLaunchLinkReplay from '../../plugins/withoutLaunchLinkReplay.cjs';

const TEMPLATE_ARCHIVE_PATH = 'node_modules/expo/template.tgz';
const ACTIVITY_PATH = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';

test('the activity drops the link of a repeated intent before any module reads it', async () => {
  const contents = execFileSync('tar', ['-xzOf', TEMPLATE_ARCHIVE_PATH, ACTIVITY_PATH]).toString();
  const { mainActivity: applyPlugin } = withoutLaunchLinkReplay({}).mods.android;

  const { modResults } = await applyPlugin({ modRequest: {}, modResults: { contents } });

  expect(modResults.contents).toMatch(
    /fun onCreate\(savedInstanceState: .*intent\.setData\(null\).*super\.onCreate\(/s,
  );
});
