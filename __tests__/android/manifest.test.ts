import {
  APP_PACKAGE,
  listKotlinDeclarations,
} from '../../test/android/kotlinSources';
import { mergeManifestElements } from '../../test/android/manifestMerger';
import {
  MAIN_MANIFEST_PATH,
  findElements,
  getAndroidName,
  parseXml,
} from '../../test/android/projectFiles';

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const COMPONENT_TAGS = ['activity', 'provider', 'receiver', 'service'];

const manifest = parseXml(MAIN_MANIFEST_PATH);
const [application] = findElements(manifest, 'application');

test('a release requests exactly the five allowed permissions', () => {
  const permissions = mergeManifestElements('release', PERMISSION_TAGS);

  expect(permissions.map(getAndroidName).sort()).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the storage permission ends at Android 9', () => {
  const permission = mergeManifestElements('release', PERMISSION_TAGS).find(
    element => getAndroidName(element).endsWith('WRITE_EXTERNAL_STORAGE'),
  );

  expect(permission.getAttribute('android:maxSdkVersion')).toBe('28');
});

test('a debug build can reach Metro', () => {
  const permissions = mergeManifestElements('debug', PERMISSION_TAGS);

  expect(permissions.map(getAndroidName)).toContain(
    'android.permission.INTERNET',
  );
});

test('no autolinked library adds a component to a release', () => {
  const components = mergeManifestElements('release', COMPONENT_TAGS);

  expect(components.map(getAndroidName)).toEqual([
    '.MainActivity',
    '.overlay.OverlayService',
  ]);
});

test('only the launcher Activity is exported', () => {
  const exportedComponents = findElements(application).filter(
    element => element.getAttribute('android:exported') === 'true',
  );

  expect(exportedComponents.map(getAndroidName)).toEqual(['.MainActivity']);
});

test('every app class in the manifest exists', () => {
  const classNames = findElements(application)
    .map(getAndroidName)
    .filter(name => name.startsWith('.'))
    .map(name => APP_PACKAGE + name);

  expect(listKotlinDeclarations()).toEqual(expect.arrayContaining(classNames));
});

test('the overlay service declares its special use', () => {
  const [service] = findElements(application, 'service');

  expect(service.getAttribute('android:foregroundServiceType')).toBe(
    'specialUse',
  );
  expect(findElements(service, 'property').map(getAndroidName)).toEqual([
    'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
  ]);
});

test('speech engines are visible to the app', () => {
  const queriedActions = findElements(manifest, 'queries').flatMap(queries =>
    findElements(queries, 'action'),
  );

  expect(queriedActions.map(getAndroidName)).toContain(
    'android.intent.action.TTS_SERVICE',
  );
});

test('cloud backup is off', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('the interface stays left-to-right in every locale', () => {
  expect(application.getAttribute('android:supportsRtl')).toBe('false');
});

test('a font scale change recreates the Activity, so the editor cannot revert to old text', () => {
  const [activity] = findElements(application, 'activity');

  expect(activity.getAttribute('android:configChanges')).not.toContain(
    'fontScale',
  );
});
