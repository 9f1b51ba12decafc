import { expect, it } from 'vitest';
import { startRig } from '../testing';

const message = (text: string, annotations: object[] = [], phase?: string) => ({
  type: 'message',
  phase,
  content: [{ type: 'output_text', text, annotations }],
});
const reply = (...output: object[]) => ({ replay: { status: 'completed', output } });
const annotation = (site: string, start_index?: number, end_index?: number) => ({
  type: 'url_citation',
  url: `https://${site}.example/`,
  start_index,
  end_index,
});
const results = (...ids: [number, string][]) => ({
  type: 'search_results',
  results: ids.map(([id, site]) => ({ id, url: `https://${site}.example/`, title: site })),
});

it('puts a marker where the provider meant, after emoji and CJK', async () => {
  const { standIns, ask } = await startRig();
  const text = '👨‍👩‍👧𠮷野家は開店。🎉 Next. End';
  standIns.script(reply(message(text, [annotation('b', 12, 19), annotation('a', 0, 12)])));
  expect(await ask('text_b')).toMatchObject({
    text: '👨‍👩‍👧𠮷野家は開店。[1]🎉 Next.[2] End',
    sources: [{ domain: 'a.example' }, { domain: 'b.example' }],
  });
});

it('lists a citation that has no place in the text, with no marker', async () => {
  const { standIns, ask } = await startRig();
  standIns.script(reply(message('Busy.', [annotation('a'), annotation('b', 0, 0)])));
  expect(await ask('text_e')).toMatchObject({
    text: 'Busy.',
    sources: [{ domain: 'a.example' }, { domain: 'b.example' }],
  });
});

it('shows commentary in neither the draft nor the answer', async () => {
  const { standIns, start } = await startRig();
  standIns.script(
    reply(message('Checking.', [], 'commentary'), message('Yes.', [], 'final_answer'))
  );
  const run = start('text_b');
  expect(await run.outcome).toMatchObject({ text: 'Yes.' });
  expect(run.draft).toBe('Yes.');
});

it('ignores events, items and annotations that it does not know', async () => {
  const { standIns, ask } = await startRig();
  const output = [{ type: 'novelty' }, message('Yes.', [{ type: 'novelty' }])];
  standIns.script({
    replay: [{ type: 'response.novelty' }, { type: 'response.completed', response: { output } }],
  });
  expect(await ask('text_b')).toMatchObject({ text: 'Yes.', sources: [], tokensIn: null });
});

it("reads Perplexity's numbers as result ids, and distrusts one that is used twice", async () => {
  const { standIns, ask } = await startRig();
  standIns.script(
    reply(results([1, 'a'], [7, 'b']), results([1, 'c']), message('One.[1] Two.[web:7]'))
  );
  const outcome = await ask('text_d');
  expect(outcome).toMatchObject({ text: 'One. Two.[1]' });
  expect(outcome.sources[0].domain).toBe('b.example');
});

it('keeps an answer whose search results are listed after it', async () => {
  const { standIns, ask } = await startRig();
  standIns.script(reply(message('Yes.'), results([1, 'a'])));
  expect(await ask('text_d')).toMatchObject({ text: 'Yes.', sources: [{ domain: 'a.example' }] });
});

it('marks an answer that ran out of tokens', async () => {
  const { standIns, ask } = await startRig();
  standIns.script({ replay: { status: 'incomplete', output: [message('Red and')] } });
  expect(await ask('text_b')).toMatchObject({ text: 'Red and…' });
});
