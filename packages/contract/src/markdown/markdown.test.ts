import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { markdown, textDirection, toPlainText } from './index';

const inline = (text: string) => markdown.renderInline(text);
const citedIn = (text: string) =>
  markdown
    .parse(text, {})
    .flatMap(block => block.children ?? [])
    .filter(token => token.type === 'citation')
    .map(token => token.meta.index);

describe('typed characters', () => {
  it.each([
    'Mains $12–$18 ($$), 2*3*4, 401(c)',
    '(1+2)*3*(4+5) and a*b*c and π*r*r',
    '2**8 + 3**2, f**k and s**t',
    '长*宽*高',
    '__init__.py and snake_case_name',
    '"Quotes" -- (tm) +-5 ... &copy; &amp;',
    String.raw`\\nas\share and C:\Users\.ssh`,
    '[1]: https://example.com/hours',
    '<b>5 < 7</b>',
    '1932. It opened',
    '~5 to ~10 km',
  ])('keeps %s', text => {
    expect(toPlainText(text, 0)).toBe(text);
  });

  it('keeps any product of numbers and names', () => {
    const operand = fc.stringMatching(/^[a-z0-9]{1,4}$/);
    const product = fc
      .tuple(operand, fc.array(fc.tuple(fc.constantFrom('*', '**', ' * ', '_'), operand)))
      .map(([first, rest]) => first + rest.flat().join(''));
    fc.assert(fc.property(product, text => toPlainText(text) === text));
  });

  it('keeps the cells of a row that is longer than its header', () => {
    expect(toPlainText('| Flag | Takes |\n|-|-|\n| -o | json | yaml |')).toBe(
      'Flag · Takes\n-o · json | yaml'
    );
  });

  it('lets a backslash escape markup', () => {
    expect(inline(String.raw`\*not bold\* for \$5`)).toBe('*not bold* for $5');
  });
});

describe('emphasis', () => {
  it.each([
    ['**営業時間：**11時から', '<strong>営業時間：</strong>11時から'],
    ['これは**「重要」**です', 'これは<strong>「重要」</strong>です'],
    ['iPhone**最新**版', 'iPhone<strong>最新</strong>版'],
    ['**서울(Seoul)**은', '<strong>서울(Seoul)</strong>은'],
    ['و**المطعم**', 'و<strong>المطعم</strong>'],
    ['**Hours:**11am, **10**km', '<strong>Hours:</strong>11am, <strong>10</strong>km'],
    ['*so 2*3 is six*', '<em>so 2*3 is six</em>'],
    ['***both*** _one_ ~~old~~', '<em><strong>both</strong></em> <em>one</em> <s>old</s>'],
    ['*a (**b**) c*', '<em>a (<strong>b</strong>) c</em>'],
  ])('draws %s', (text, html) => {
    expect(inline(text)).toBe(html);
  });
});

describe('links', () => {
  it('links https addresses, bare or named', () => {
    expect(inline('[Menu](https://a.example/m) or https://b.example/x_y_z.')).toBe(
      '<a href="https://a.example/m">Menu</a> or ' +
        '<a href="https://b.example/x_y_z">https://b.example/x_y_z</a>.'
    );
  });

  it.each([
    '[x](http://a.example)',
    '[x](javascript:alert(1))',
    '[x](//a.example)',
    '[x](/c/report)',
    'handlers[0]()',
    '[x](https://bank.example@elsewhere.example)',
    'http://a.example setup.py me@a.example',
  ])('leaves %s as text', text => {
    expect(inline(text)).toBe(text);
  });

  it('ends a bare address at a citation or at Japanese punctuation', () => {
    expect(citedIn('See https://a.example/x[2].')).toEqual([2]);
    expect(inline('https://a.example/x。次に')).toContain('</a>。次に');
  });

  it('turns an image into a link that has a name', () => {
    expect(inline('![](https://a.example/p.png)')).toBe(
      '!<a href="https://a.example/p.png">https://a.example/p.png</a>'
    );
  });

  it('yields only its own tags and https links, whatever it is given', () => {
    const piece = fc.constantFrom(
      ...['<script>', '<img src=x>', '![a](', '[a](', ')', '<', '>', '"', '`', '*', '\n', ' '],
      ...['https://a.example', 'javascript:x', 'data:text/html,x', '&#x6A;', '[1]', '\\', '|']
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), pieces => {
        const html = markdown.render(pieces.join(''));
        expect(html).not.toMatch(/<(script|img)/);
        expect(html).not.toMatch(/href="(?!https:\/\/)/);
      })
    );
  });
});

describe('citations', () => {
  it('finds markers in prose, emphasis and tables', () => {
    expect(citedIn('A [1][2]. **B [10]** (C [3])\n\n| x |\n|-|\n| y [4] |')).toEqual([
      1, 2, 10, 3, 4,
    ]);
  });

  it('leaves code, years, escapes and link names alone', () => {
    const text = '`a[1]` [2024] [0] [11] \\[2] [see [3]](https://a.example)\n\n```\nb[1]\n```';
    expect(citedIn(text)).toEqual([]);
    expect(markdown.render(text)).toContain('>see [3]</a>');
  });
});

describe('plain text', () => {
  it('drops markup and markers, and gives each block a line', () => {
    const text =
      '# Verdict\n\n**Go** early [1][2].\n\n- Tea\n- Cake\n\n3. Pay\n\n---\n\n```\nx[1]\n```';
    expect(toPlainText(text)).toBe('Verdict\nGo early.\n• Tea\n• Cake\n3. Pay\nx[1]');
  });

  it('keeps a marker that names no source', () => {
    expect(toPlainText('Opened in 1932 [2]. Take a[7].', 2)).toBe('Opened in 1932. Take a[7].');
  });

  it('keeps an answer that is only a number and a full stop', () => {
    expect(toPlainText('42.')).toBe('42.');
  });
});

describe('direction', () => {
  it.each([
    ['المطعم Nobu يفتح 18:30 [1].', 'rtl'],
    ['Nobu يفتح الساعة 18:30', 'rtl'],
    ['שלום https://example.com/a/long/english/path', 'rtl'],
    ['مرحبا is how you say hello', 'ltr'],
    ['こんにちははアラビア語でمرحباです', 'ltr'],
    ['18:30', 'ltr'],
  ])('reads %s as %s', (text, direction) => {
    expect(textDirection(text)).toBe(direction);
  });

  it('marks each block, and one with no letters follows the whole', () => {
    const html = markdown.render('المطعم يفتح مساء كل يوم\n\n- Open daily\n\n18:30');
    expect(html.match(/<\w+ dir="\w+"/g)).toEqual([
      '<p dir="rtl"',
      '<ul dir="ltr"',
      '<p dir="rtl"',
    ]);
  });
});
