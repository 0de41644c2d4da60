import { describe, expect, test } from 'vitest';
import { routeForLink } from '@/services/handsFree/links';
import { PAYMENT_ADDRESS } from '@/services/handsFree/paymentReceiver';
import { readRequest } from '@/services/handsFree/requests';
import { ALARM_ACTIONS } from '@/types/notifications';
import * as prebuilt from './support/prebuilt';
import { findSources, readSource } from './support/project';

const { components, infoPlist, linked, permissions, readPlist, xcodeObjects } = prebuilt;

const objects = (kind) => Object.values(xcodeObjects[kind]).filter((each) => each.isa);
const targetNamed = (name) => objects('PBXNativeTarget').find((each) => each.name === name);
const unquoted = (text) => text.replaceAll('"', '');
const allMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const SOME_FIELDS = { at: 0, text: '', payment: {}, notificationId: '', purpose: 'ask' };
const isUnderstood = (fields) => !!readRequest('id', JSON.stringify({ ...SOME_FIELDS, ...fields }));

describe('iOS', () => {
  const swift = findSources(['app-intents', 'targets/listen/_shared'], /\.swift$/)
    .map(readSource)
    .join('\n');

  test('the app target compiles the intents, and the types that it shares with the widgets', () => {
    const app = targetNamed('Starkept');
    const folders = app.fileSystemSynchronizedGroups.map(({ value }) =>
      unquoted(xcodeObjects.PBXFileSystemSynchronizedRootGroup[value].path),
    );
    expect(folders).toContain('../app-intents');
    const borrowed = objects('PBXFileSystemSynchronizedBuildFileExceptionSet')
      .filter(({ target }) => xcodeObjects.PBXNativeTarget[target] === app)
      .flatMap(({ membershipExceptions }) => membershipExceptions.map(unquoted));
    expect(borrowed).toContain('_shared/SetListeningIntent.swift');
    expect(borrowed).toContain('_shared/ListenAttributes.swift');
  });

  test.each([
    ['AskIntent', 'requiresLocalDeviceAuthentication'],
    ['SpendingIntent', 'requiresLocalDeviceAuthentication'],
    ['RememberIntent', 'alwaysAllowed'],
    ['AddReminderIntent', 'alwaysAllowed'],
    ['LogPaymentIntent', 'alwaysAllowed'],
    ['StartListenIntent', 'alwaysAllowed'],
    ['StopListenIntent', 'alwaysAllowed'],
    ['SetListeningIntent', 'alwaysAllowed'],
  ])('%s is %s', (name, policy) => {
    const [declaration] = new RegExp(`^struct ${name}:[^]*?^}`, 'm').exec(swift);
    expect(declaration).toContain(`authenticationPolicy: IntentAuthenticationPolicy = .${policy}`);
  });

  test('every phrase names the app and is in the manual, within Siri’s ten shortcuts', () => {
    const lists = allMatches(swift, /phrases: \[(.*)\]/g);
    expect(lists).toHaveLength(6);
    for (const phrase of allMatches(lists.join(), /"(.*?)"/g)) {
      expect(phrase).toContain('\\(.applicationName)');
      const spoken = phrase.replace('\\(.applicationName)', 'Starkept');
      expect(readSource('docs/hands-free.md')).toContain(`“${spoken}”`);
    }
  });

  test('the widget extension is embedded, and shares the app’s group', () => {
    const { productType, buildConfigurationList } = targetNamed('ListenWidgets');
    expect(productType).toContain('app-extension');
    const embedded = objects('PBXCopyFilesBuildPhase').flatMap(({ files }) => files);
    expect(embedded.map(({ comment }) => comment).join()).toContain('ListenWidgets.appex');

    const [{ value }] =
      xcodeObjects.XCConfigurationList[buildConfigurationList].buildConfigurations;
    const settings = xcodeObjects.XCBuildConfiguration[value].buildSettings;
    expect(readPlist(`ios/${unquoted(settings.CODE_SIGN_ENTITLEMENTS)}`)).toEqual({
      'com.apple.security.application-groups': ['group.app.starkept'],
    });
    expect(readPlist(`ios/${unquoted(settings.INFOPLIST_FILE)}`).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('it may record in the background under a Live Activity', () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
    expect(infoPlist.UIBackgroundModes).toContain('audio');
  });

  test('the pods that the intents import are linked, and so is the notification delegate', () => {
    const pods = linked.apple.flatMap(({ swiftModuleNames }) => swiftModuleNames);
    expect(pods).toEqual(expect.arrayContaining(allMatches(swift, /^internal import (\w+)/gm)));
    expect(linked.apple.flatMap((each) => each.appDelegateSubscribers)).toContain(
      'ReminderButtonsSubscriber',
    );
  });

  test('the app delegate keeps the factory with which a request starts JavaScript', () => {
    const generated = prebuilt.read('ios/Starkept/AppDelegate.swift');
    expect(generated).toMatch(/class AppDelegate\b[^]*reactNativeFactory = factory/);
    expect(swift).toContain('extension AppDelegate: HandsFreeHost');
  });

  test('TypeScript understands each action that Swift sends', () => {
    const source = readSource('modules/hands-free/ios/HandsFreeReply.swift');
    const actions = /case (.*)/.exec(source)[1].split(', ');
    expect(actions).toEqual(expect.arrayContaining(Object.keys(ALARM_ACTIONS)));
    expect(actions.filter((action) => !isUnderstood({ action }))).toEqual([]);
  });
});

describe('Android', () => {
  const ours = (tag, name) => components(tag)[`app.starkept.handsfree.${name}`];
  const shortcuts = readSource('modules/hands-free/android/src/main/res/xml/shortcuts.xml');

  test('the launcher finds the shortcuts, and TypeScript understands each', () => {
    expect(components('activity')['.MainActivity']['meta-data']).toContainEqual({
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    });
    const sentTo = (name) =>
      allMatches(shortcuts, new RegExp(`action="(\\w+)"\\s+\\S+${name}`, 'g'));
    expect(
      sentTo('TalkActivity').map((purpose) => isUnderstood({ action: 'talk', purpose })),
    ).toEqual([true, true]);
    expect(sentTo('ListenActivity').map((action) => isUnderstood({ action }))).toEqual([
      true,
      true,
    ]);
  });

  test('every link of an App Action is on the allow-list', () => {
    const links = allMatches(shortcuts, /url-template android:value="(.*?)"/g).flatMap((template) =>
      allMatches(shortcuts, /shortcutId="(\w+)"/g).map((feature) =>
        template.replace('{?text}', '?text=words').replace('{/feature}', `/${feature}`),
      ),
    );
    expect(links).toContain('starkept://voice/remember?text=words');
    expect(links.filter((link) => !routeForLink(link))).toEqual([]);
  });

  test('only the system binds the tile, and no other app can start the microphone', () => {
    expect(ours('service', 'ListenTile').$['android:permission']).toBe(
      'android.permission.BIND_QUICK_SETTINGS_TILE',
    );
    expect(ours('activity', 'ListenActivity').$).toMatchObject({
      'android:exported': 'false',
      'android:showWhenLocked': 'true',
    });
    expect(ours('activity', 'TalkActivity').$['android:exported']).toBe('false');
  });

  test('a microphone service can keep the recording going', () => {
    const types = Object.values(components('service')).map(
      ({ $ }) => $['android:foregroundServiceType'],
    );
    expect(types.join()).toContain('microphone');
    for (const name of ['RECORD_AUDIO', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE']) {
      expect(permissions).toContain(`android.permission.${name}`);
    }
  });

  test('the payment receiver is where the guide says, and off', () => {
    expect(components('receiver')[PAYMENT_ADDRESS.className]).toMatchObject({
      $: { 'android:enabled': 'false', 'android:exported': 'true' },
      'intent-filter': [{ action: [{ $: { 'android:name': PAYMENT_ADDRESS.action } }] }],
    });
    expect(prebuilt.read('android/app/build.gradle')).toContain(
      `applicationId '${PAYMENT_ADDRESS.packageName}'`,
    );
  });

  test('every string and picture that the module names exists', () => {
    const files = findSources(['modules/hands-free/android'], /\.(kt|xml)$/);
    const text = files.map(readSource).join();
    const defined = [
      ...allMatches(text, /<string name="(\w+)"/g),
      ...allMatches(files.join(), /drawable\/(\w+)/g),
    ];
    expect(new Set(allMatches(text, /(?:string|drawable)[./](hands_free_\w+)/g))).toEqual(
      new Set(defined),
    );
  });
});
