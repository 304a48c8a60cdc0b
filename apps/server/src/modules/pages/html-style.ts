/** The app's look for the pages that the server makes itself. LOOK.md has the values. */
export const PAGE_STYLE = `
:root{color-scheme:light dark;--page:#f8f9fa;--surface:#fff;--card:#fff;--text:#333;--quiet:#666;--line:#e1e5e9;--edge:#8a9099;--fill:#1a73e8;--on-fill:#fff;--brand:#1765cc;--brand-tint:#e8f0fe;--good:#1e7e34;--good-tint:#f0fff4;--warning:#8a5a00;--warning-tint:#fff8e1;--bad:#c82333;--bad-tint:#fff5f5}
@media(prefers-color-scheme:dark){:root{--page:#121212;--surface:#1e1e1e;--card:#2d2d2d;--text:#fff;--quiet:#b0b0b0;--line:#404040;--edge:#808080;--fill:#4a9eff;--on-fill:#121212;--brand:#8ab9ff;--brand-tint:#1a3a5a;--good:#81c784;--good-tint:#1a3a1a;--warning:#ffb74d;--warning-tint:#3a2a10;--bad:#ff8a80;--bad-tint:#3a1a1a}}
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
