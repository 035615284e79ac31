import { test, tourNames } from '../harness/mainScreens';

test.use({ fontScale: 2 });

for (const tourName of tourNames) {
  test(`${tourName} screens at font scale 2`, ({ captureScreen, tours }) =>
    tours[tourName]((screenName) => captureScreen(`large-text-${screenName}`)));
}
