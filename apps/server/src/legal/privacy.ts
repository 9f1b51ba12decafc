import { APP_NAME } from '@aside/contract';
import { html, type Html } from '../pages';
import { contactSection } from './contact';

export function privacyPolicy(contact: string | undefined): Html {
  return html`<article class="panel prose">
    <h1>Privacy</h1>
    <p>
      ${APP_NAME} gives you an anonymous account. It never reads your conversations: it sees only
      what you ask it.
    </p>
    <h2>What we keep</h2>
    <p>
      Your questions, attached photos, answers, images and cards, until you delete them. With your
      account we also keep your time zone, your subscription, your reports, and usage data: which
      model you used and when, what you sent, and when you opened Upgrade.
    </p>
    <h2>Who receives it</h2>
    <p>
      Your question, its photo, the exchange that it follows up on and your local time go to the
      provider of the model that you chose: Anthropic, OpenAI, Perplexity, xAI or Google. We ask
      them not to store it, but each may keep it for a while under its own terms. Apple or Google
      handles payment. Crash reports go to Bugsnag with your account's id, and never with a
      question, an answer or a location.
    </p>
    <h2>Location</h2>
    <p>
      Only while you switch it on, your location is rounded to about 110 metres and goes with that
      one question to the model's provider. We do not store it. The answer is stored, and may name
      your town. Towns come from <a href="https://www.geonames.org">GeoNames</a> (CC BY 4.0), and
      borders from country-coder (ISC).
    </p>
    <h2>Cards</h2>
    <p>
      Anyone with a card's link can read its answer or image. A card never shows your question, your
      photo or your account.
    </p>
    <h2>Deleting</h2>
    <p>
      In the app, History deletes one request or all of them, and Account has Delete account. Their
      cards stop working at once, and the data is erased within minutes. A bubble that has already
      been delivered stays in that chat. The store's id for a subscription is kept, with no link to
      you, so that you can restore it.
    </p>
    ${contactSection(contact)}
  </article>`;
}
