import {buildPrintHtml} from '../../../app/domain/print/buildPrintHtml';
import {LAYOUTS_BY_KIND} from '../../../app/domain/print/layouts';
import type {
  PrintDocument,
  PrintEntry,
} from '../../../app/domain/print/printDocument';

const MARKUP = '"><script>&';

function buildEntry(text: string, attribution: string | null): PrintEntry {
  return {
    text,
    note: null,
    picture: {dataUri: 'data:image/webp;base64,AAAA', attribution},
  };
}

function buildHtml(overrides: Partial<PrintDocument>): string {
  return buildPrintHtml({
    title: 'Morning',
    layout: 'checklist',
    paper: 'a4',
    entries: [],
    creditsLabel: 'Pictures:',
    fontDataUri: null,
    ...overrides,
  });
}

describe.each(Object.values(LAYOUTS_BY_KIND).flat())('%s', layout => {
  test('escapes the title, the text, the note and the credit', () => {
    const entries = [{...buildEntry(MARKUP, MARKUP), note: MARKUP}];

    const html = buildHtml({layout, title: MARKUP, entries});

    expect(html).not.toContain('<script>');
    expect(html).toContain('&quot;&gt;&lt;script&gt;&amp;');
  });

  test('lets each text choose its writing direction', () => {
    const html = buildHtml({layout, entries: [buildEntry('مرحبا', null)]});

    expect(html).toMatch(/dir="auto"[^>]*>مرحبا</);
  });

  test('renders no image element for an entry without a picture', () => {
    const entries = [{text: 'Wake up', picture: null, note: null}];

    expect(buildHtml({layout, entries})).not.toContain('<img');
  });
});

test('credits a source once however many pictures it supplied', () => {
  const entries = [buildEntry('Apple', 'Noto'), buildEntry('Pear', 'Noto')];

  expect(buildHtml({entries})).toContain('>Pictures: Noto<');
});

test('omits the credits label when no picture needs a credit', () => {
  expect(buildHtml({entries: [buildEntry('Apple', null)]})).not.toContain(
    'Pictures:',
  );
});
