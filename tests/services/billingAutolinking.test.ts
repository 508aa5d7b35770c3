import { execFileSync } from 'node:child_process';

function resolveNativeModules(platform: 'apple' | 'android'): unknown[] {
  const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' })).modules;
}

it('links the Swift module into the iOS app', () => {
  expect(resolveNativeModules('apple')).toContainEqual(
    expect.objectContaining({
      swiftModuleNames: ['StoreBilling'],
      modules: [{ name: null, class: 'StoreBillingModule' }],
    }),
  );
});

it('links the Kotlin module into the Android app', () => {
  const modules = [{ name: null, classifier: 'expo.modules.storebilling.StoreBillingModule' }];

  expect(resolveNativeModules('android')).toContainEqual(
    expect.objectContaining({ packageName: 'store-billing', projects: [expect.objectContaining({ modules })] }),
  );
});
