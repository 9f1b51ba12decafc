import type { Answer, Question } from '../providers/types';

type Lead = [advice: string, site: string, searchUrl: string];

const TOPIC_WORDS = 7;
const TOPIC_CHARACTERS = 60;

const ENDING = /(?: is (?:this|that|it))?[\s?!.？。]{0,9}$/;

const FILLERS = new Set(
  `a about an any are best can could did do does explain find for give good how i is it latest me my
  please should some tell that the there this to was we were what what's when where which who why
  will would you`.split(/\s+/)
);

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

/** The question without its opening words: short enough to quote, and to search for. */
function topicOf(prompt: string): string {
  const words = (prompt.replace(ENDING, '') || prompt).split(/\s+/);
  const isContent = (word: string): boolean => !FILLERS.has(word.toLowerCase().replace('’', "'"));
  const phrase = words.slice(Math.max(0, words.findIndex(isContent)));
  const characters = Array.from(phrase.slice(0, TOPIC_WORDS).join(' '));
  const isCut = phrase.length > TOPIC_WORDS || characters.length > TOPIC_CHARACTERS;
  return characters.slice(0, TOPIC_CHARACTERS).join('') + (isCut ? '…' : '');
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
  const topic = topicOf(prompt);
  const query = new URLSearchParams({ q: topic.replace(/…$/, '') }).toString().slice('q='.length);
  const leads = leadsFor(model);
  const town = /^They are near ([^,(\n]+)/m.exec(instructions ?? '')?.[1]?.trim();
  const extras = [
    isFollowUp && 'It would carry on from the earlier answer.',
    photo && 'It would look at your photo first.',
    town && `It would know that you are near **${escapeMarkdown(town)}**.`,
  ];
  const paragraphs = [
    `**This is a demo answer** about “${escapeMarkdown(topic)}”.`,
    ['With a provider key, the model would search the web and answer here.', ...extras]
      .filter(Boolean)
      .join(' '),
    'Until then, here is where to look:',
    leads.map(([advice], i) => `- ${advice}.[${i + 1}]`).join('\n'),
  ];
  return {
    text: paragraphs.join('\n\n'),
    sources: leads.map(([, site, searchUrl]) => ({
      title: `Search ${site} for “${topic}”`,
      url: `${searchUrl}${query}`,
    })),
  };
}
