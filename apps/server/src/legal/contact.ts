import { html, type Html } from '../pages';

export function contactSection(address: string | undefined): Html {
  if (!address) return html``;
  return html`<h2>Contact</h2>
    <p><a href="mailto:${address}">${address}</a></p>`;
}
