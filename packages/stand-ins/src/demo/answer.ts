import type { Answer, Question } from '../providers/types';

type Lead = [advice: string, site: string, searchUrl: string];

const QUOTE_UNITS = 80;

const BACKGROUND: Lead = [
  '**Background:** start with the encyclopedia',
  'Wikipedia',
  'https://en.wikipedia.org/w/index.php?search=',
];
const NEWS: Lead = [
  '**News:** see what has been reported',
  'AP News',
  'https://apnews.com/search?q=',
];
const POSTS: Lead = ['**Right now:** read what people are posting', 'X', 'https://x.com/search?q='];
const RESEARCH: Lead = [
  '**Research:** look through the papers',
  'Semantic Scholar',
  'https://www.semanticscholar.org/search?q=',
];
const WEB: Lead = [
  '**Everything else:** search the wider web',
  'DuckDuckGo',
  'https://duckduckgo.com/?q=',
];

/** Where the word or character that crosses the limit begins. */
function cutAt(line: string, granularity: 'word' | 'grapheme'): number {
  const segments = new Intl.Segmenter('en', { granularity }).segment(line);
  return segments.containing(QUOTE_UNITS)?.index ?? line.length;
}

/** The question as typed, on one line, and short enough to quote and to search for. */
function quoteOf(prompt: string): string {
  const line = prompt.replace(/\s+/g, ' ');
  if (line.length <= QUOTE_UNITS) return line;
  const afterWord = cutAt(line, 'word');
  const end = afterWord > QUOTE_UNITS / 2 ? afterWord : cutAt(line, 'grapheme');
  return `${line.slice(0, end).trimEnd()}…`;
}

function escapeMarkdown(text: string): string {
  return text.replace(/[`*_~[\]<>|]/g, '\\$&');
}

function leadsFor(model: string): Lead[] {
  if (model.includes('grok')) return [POSTS, NEWS, BACKGROUND];
  return [BACKGROUND, model.includes('sonar') ? RESEARCH : NEWS, WEB];
}

/** Made from the question alone. It states no facts, and its sources are only searches. */
export function demoAnswer({ model, prompt, photo, isFollowUp, instructions }: Question): Answer {
  const quote = quoteOf(prompt);
  const query = new URLSearchParams({ q: quote.replace(/…$/, '') }).toString().slice('q='.length);
  const leads = leadsFor(model);
  const town = /^They are near ([^,(\n]+)/m.exec(instructions ?? '')?.[1]?.trim();
  const extras = [
    isFollowUp && 'It would carry on from the earlier answer.',
    photo && 'It would look at your photo first.',
    town && `It would know that you are near **${escapeMarkdown(town)}**.`,
  ];
  const paragraphs = [
    `**This is a demo answer** about your question: “${escapeMarkdown(quote)}”`,
    ['With a provider key, the model would search the web and answer here.', ...extras]
      .filter(Boolean)
      .join(' '),
    'Until then, here is where to look:',
    leads.map(([advice], i) => `- ${advice}.[${i + 1}]`).join('\n'),
  ];
  return {
    text: paragraphs.join('\n\n'),
    sources: leads.map(([, site, searchUrl]) => ({
      title: `Search ${site} for “${quote}”`,
      url: `${searchUrl}${query}`,
    })),
  };
}
