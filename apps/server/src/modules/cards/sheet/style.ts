/** The app's colours and shapes, for a page that loads nothing else. */
export const STYLE = `
:root{color-scheme:light dark;--page:#f8f9fa;--surface:#fff;--card:#fff;--text:#333;--quiet:#666;--line:#e1e5e9;--brand:#1765cc;--brand-tint:#e8f0fe;--good:#1e7e34;--good-tint:#f0fff4;--warning:#8a5a00;--warning-tint:#fff8e1;--bad:#c82333;--bad-tint:#fff5f5}
@media(prefers-color-scheme:dark){:root{--page:#121212;--surface:#1e1e1e;--card:#2d2d2d;--text:#fff;--quiet:#b0b0b0;--line:#404040;--brand:#8ab9ff;--brand-tint:#1a3a5a;--good:#81c784;--good-tint:#1a3a1a;--warning:#ffb74d;--warning-tint:#3a2a10;--bad:#ff8a80;--bad-tint:#3a1a1a}}
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--text);font:1rem/1.4 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
header{display:flex;flex-wrap:wrap;gap:8px;align-items:center;justify-content:center;min-height:56px;padding:8px 20px;background:var(--surface);border-bottom:1px solid var(--line);color:var(--brand);font-size:1.125rem;font-weight:700}
main,form{display:grid;gap:12px}
main{gap:16px;max-width:520px;margin:auto;padding:20px}
h1{font-size:1.5rem}
h2{font-size:1.125rem}
section{padding:20px;border-radius:16px;background:var(--card);box-shadow:0 2px 6px #0000001a}
svg{flex:none;width:20px;height:20px;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
.quiet{display:block;color:var(--quiet);font-size:.875rem;font-weight:400}
.amount{font-size:2rem;font-weight:700}
.test{border-radius:12px;background:var(--warning-tint);color:var(--warning)}
span.test{padding:3px 10px;font-size:.75rem}
p.test{padding:12px 16px;font-size:.875rem}
button,a{display:flex;gap:12px;align-items:center;min-height:48px;padding:12px 16px;border:1px solid var(--line);border-radius:12px;background:var(--card);color:inherit;font:inherit;font-weight:600;text-align:start;text-decoration:none;cursor:pointer}
button:hover,a:hover{border-color:var(--brand)}
button:active,a:active{opacity:.7}
:focus-visible{outline:2px solid var(--brand);outline-offset:2px}
.disc{display:grid;flex:none;place-items:center;width:40px;height:40px;border-radius:50%}
.approve{background:var(--good-tint);color:var(--good)}
.decline{background:var(--bad-tint);color:var(--bad)}
.leave{justify-content:center;border-color:transparent;background:var(--brand-tint);color:var(--brand)}
`;
