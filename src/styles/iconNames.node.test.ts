import {appSource} from '../../test/appSource';
import {VIBE_ICONS} from './artwork';
import {ICON_NAMES} from './iconNames';

test('the app uses every icon in its font', () => {
  const source = appSource('iconNames.ts');
  expect(ICON_NAMES.filter((name) => !new RegExp(`['"]${name}['"]`).test(source))).toEqual([]);
});

test('each vibe has an icon of its own', () => {
  expect(new Set(Object.values(VIBE_ICONS)).size).toBe(6);
});
