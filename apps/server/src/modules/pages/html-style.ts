import type { Scheme } from '@portal/contract';
import type { InstallationRow } from '../../db/tables/installation';
import { paletteOf } from '../installation/brand';

const RULES = `
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--text);font:1rem/1.45 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
svg{flex:none;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
header{display:flex;align-items:center;justify-content:center;gap:8px;min-height:56px;padding:8px 20px;background:var(--surface);border-bottom:1px solid var(--line);color:var(--brand);font-size:1.125rem;font-weight:700}
header img{border-radius:8px}
main{display:grid;grid-template-columns:minmax(0,1fr);gap:16px;max-width:520px;margin:auto;padding:24px 20px 40px}
h1{font-size:1.5rem;line-height:1.25}
h2{font-size:1.125rem}
a{color:var(--brand);font-weight:600}
label{font-size:.875rem;font-weight:600}
input,button{width:100%;min-height:48px;padding:10px 16px;border-radius:12px;font:inherit}
input{border:1px solid var(--edge);background:var(--surface);color:inherit}
input::placeholder{color:var(--quiet)}
button{border:0;background:var(--fill);color:var(--on-fill);font-weight:600;cursor:pointer}
button:active{opacity:.75}
:focus-visible{outline:2px solid var(--fill);outline-offset:2px}
.brand{background:var(--brand-tint);color:var(--brand)}
.good{background:var(--good-tint);color:var(--good)}
.warning{background:var(--warning-tint);color:var(--warning)}
.bad{background:var(--bad-tint);color:var(--bad)}
.pill{flex:none;padding:3px 10px;border-radius:12px;font-size:.75rem;font-weight:600}
.banner{padding:12px 16px;border-radius:12px;font-size:.875rem}
.hero{display:grid;justify-items:center;gap:6px;text-align:center}
.disc{display:grid;place-items:center;width:88px;height:88px;margin-bottom:8px;border-radius:50%}
.amount{font-size:2rem;line-height:1.2;font-weight:700}
.quiet{color:var(--quiet)}
.small{font-size:.875rem}
.card{display:grid;gap:12px;padding:20px;border-radius:16px;background:var(--card);box-shadow:0 1px 4px #0000001f}
dl div{display:flex;justify-content:space-between;gap:16px;font-size:.875rem}
dt{flex:none;max-width:50%;color:var(--quiet)}
dd{font-weight:600;text-align:right}
`.replaceAll('\n', '');

/** The app's look for the pages that the server makes itself, in the provider's colour. */
export function pageStyle(installation: InstallationRow): string {
  const colours = (scheme: Scheme): string =>
    Object.entries(paletteOf(installation, scheme))
      .map(([name, value]) => `--${name.replace(/[A-Z]/, '-$&').toLowerCase()}:${value}`)
      .join(';');
  const light = `:root{color-scheme:light dark;--edge:#8a9099;${colours('light')}}`;
  const dark = `@media(prefers-color-scheme:dark){:root{--edge:#808080;${colours('dark')}}}`;
  return light + dark + RULES;
}
