import { textOf, unless, type Sources } from './sources';

const SHAPES: Record<string, [RegExp, string]> = {
  // The letters that Apple and Google both allow.
  ASIDE_BUNDLE_ID: [/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'like com.example.aside'],
  ASIDE_APPLE_TEAM_ID: [/^([A-Z\d]{10})?$/, 'ten capitals and digits, or empty'],
  ASIDE_SERVER_HOST: [/^[a-z\d-]+(\.[a-z\d-]+)+$/, 'a host name alone, with no https://'],
  ASIDE_DEBUG_SERVER_URL: [/^https?:\/\/[^/]+$/, 'an address with no path or final slash'],
  ASIDE_BUGSNAG_KEY: [/^([a-f\d]{32})?$/i, '32 hexadecimal digits, or empty'],
  ASIDE_VERSION: [/^\d+\.\d+\.\d+$/, 'like 1.2.0'],
  ASIDE_BUILD: [/^[1-9]\d*$/, 'a whole number in quotes'],
};

export function phoneSettings(sources: Sources): Record<string, unknown> {
  return JSON.parse(textOf(sources, 'phone.json')).settings;
}

export function checkSettings(sources: Sources): string[] {
  const settings = phoneSettings(sources);
  const shapes = Object.entries(SHAPES).flatMap(([name, [shape, description]]) => {
    const value = settings[name];
    return unless(
      typeof value === 'string' && shape.test(value),
      `phone.json: ${name} must be ${description}`
    );
  });
  const uses = [...sources.keys()].flatMap(path =>
    [...textOf(sources, path).matchAll(/(?:\$\(|phone\.)(ASIDE_\w+)/g)].flatMap(([, name = '']) =>
      unless(name in settings, `${path} uses ${name}, which phone.json lacks`)
    )
  );
  return [...shapes, ...uses];
}
