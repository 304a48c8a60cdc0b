import escapeHtml from 'escape-html';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { logoPath } from '../installation/brand';
import { readInstallation } from '../installation/queries';
import { pageStyle } from './html-style';

/** Markup that is safe to send. Only `html` makes it, so a user's text cannot pass for it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
export type Tone = 'brand' | 'good' | 'warning' | 'bad';

type Part = Html | string | number | false | null | undefined | Part[];

function write(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(write).join('');
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template that escapes every value except other `html`, and drops `false` and `null`. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(strings.map((text, index) => text + write(parts[index])).join(''));
}

const ICONS = {
  check: 'M20 6 9 17l-5-5',
  cross: 'M18 6 6 18M6 6l12 12',
  search: 'M11 3a8 8 0 1 0 0 16 8 8 0 0 0 0-16M21 21l-4.4-4.4',
  clock: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M12 6v6l4 2',
  shield: 'M12 22s8-4 8-10V5l-8-3-8 3v7c0 6 8 10 8 10M9 12l2 2 4-4',
  card: 'M3 4h18a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2M1 10h22',
};

/** A large icon in a tinted circle, for the top of a `.hero`. */
export function disc(icon: keyof typeof ICONS, tone: Tone): Html {
  return html`<div class="disc ${tone}">
    <svg viewBox="0 0 24 24" width="44" height="44" aria-hidden="true">
      <path d="${ICONS[icon]}" />
    </svg>
  </div>`;
}

/** A card of labels on the left and values on the right. A row with no value is left out. */
export function detailCard(rows: [label: string, value: string | null][]): Html {
  const entries = rows.map(
    ([label, value]) =>
      value &&
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="card">${entries}</dl>`;
}

/** A whole page with no script, under the provider's name, that search engines leave alone. */
export async function htmlPage(
  ctx: Context,
  reader: Reader,
  title: string,
  content: Html,
): Promise<string> {
  const installation = await readInstallation(ctx.db);
  const provider = installation.providerName ?? reader.words.documents.portal;
  const logo = logoPath(installation);
  const style = new Markup(`<style>${pageStyle(installation)}</style>`);
  return html`<!doctype html>
    <html lang="${reader.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="${logo ?? '/icons/favicon.png'}" />
        <title>${title} · ${provider}</title>
        ${style}
      </head>
      <body>
        <header>
          <img
            src="${logo ?? '/icons/icon-192.png'}"
            alt=""
            width="28"
            height="28"
          />${provider}${ctx.sandbox && html`<span class="pill warning">TEST</span>`}
        </header>
        <main>${content}</main>
      </body>
    </html>`.source;
}
