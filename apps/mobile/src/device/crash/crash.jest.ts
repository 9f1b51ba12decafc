const SECRETS = {
  prompt: 'is this mole dangerous',
  answer: 'It opens\n    at Nobu 18:30\nand closes late',
  location: '48.857,2.352',
  token: 'tok_5ecr3t',
};

/** Stands in for Bugsnag's native half, beneath its real JavaScript. */
function launch(bugsnagKey: string) {
  jest.resetModules();
  const breadcrumbs: unknown[] = [];
  let sent: (report: Record<string, unknown>) => void;
  const report = new Promise<Record<string, unknown>>(resolve => (sent = resolve));
  const native = {
    configure: jest.fn(() => ({ apiKey: bugsnagKey, enabledBreadcrumbTypes: ['log'] })),
    leaveBreadcrumb: (breadcrumb: unknown) => breadcrumbs.push(breadcrumb),
    getPayloadInfo: () => ({
      threads: [],
      breadcrumbs: [{ message: 'NSURLSession', metadata: { url: `/c/${SECRETS.token}` } }],
      app: { version: '1.0' },
      device: { model: 'iPhone' },
    }),
    dispatch: (payload: Record<string, unknown>) => sent(payload),
    updateUser: jest.fn(),
    resumeSessionOnStartup: jest.fn(),
  };
  Object.assign(globalThis, { RN$Bridgeless: true });
  Object.assign(require('react-native').NativeModules, {
    BugsnagReactNative: native,
    BugsnagReactNativeEmitter: { addListener() {}, removeListeners() {} },
  });
  jest.doMock('../environment/settings', () => ({ phoneSettings: { bugsnagKey } }));
  const { crashReporter } = require('./index') as typeof import('./index');
  crashReporter.start();
  return { crashReporter, native, breadcrumbs, report };
}

beforeEach(() => {
  for (const level of ['debug', 'info', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation(() => {});
  }
});

test('with no key, Bugsnag is never started', () => {
  const { crashReporter, native } = launch('');
  crashReporter.setUser('user-1');
  crashReporter.report(new Error('Boom'));
  expect(native.configure).not.toHaveBeenCalled();
  expect(native.updateUser).not.toHaveBeenCalled();
});

test('a report names the user and the place in the code, and nothing that was said', async () => {
  const { crashReporter, breadcrumbs, report } = launch('0123456789abcdef0123456789abcdef');
  crashReporter.setUser('user-1');
  console.warn('Asking', SECRETS.prompt, SECRETS.location);
  const cause = { authorization: `Bearer ${SECRETS.token}`, where: SECRETS.location };

  crashReporter.report(
    new TypeError(`Cannot draw ${SECRETS.prompt}: ${SECRETS.answer}`, { cause })
  );

  const sent = await report;
  const text = JSON.stringify([sent, breadcrumbs]);
  expect(sent).toMatchObject({ user: { id: 'user-1' }, device: { model: 'iPhone' } });
  expect(text).toContain('"errorClass":"TypeError"');
  expect(text).toContain('crash.jest.ts');
  for (const secret of [SECRETS.prompt, 'Nobu', '18:30', SECRETS.location, SECRETS.token]) {
    expect(text).not.toContain(secret);
  }
});
