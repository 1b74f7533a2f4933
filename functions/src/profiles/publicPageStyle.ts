import {html} from '../web/html';

// prettier-ignore
export const PUBLIC_PAGE_STYLE = html`<style>
.identity{display:flex;align-items:center;gap:16px;margin:8px 0 16px}
.identity h1{margin:0;font-size:22px;line-height:28px}
.identity p{margin:2px 0 0}
.avatar{display:grid;place-items:center;flex:none;width:72px;height:72px;border:1px solid var(--track);border-radius:50%;background:var(--raised);color:var(--ink);font-size:26px;font-weight:600;object-fit:cover}
.text{white-space:pre-line}
.tags{display:flex;flex-wrap:wrap;gap:8px;margin:24px 0 0}
.tag{display:inline-block;padding:4px 8px;border-radius:6px;background:var(--accentWash);color:var(--accent);font-size:12px;font-weight:600;line-height:16px}
.facts{display:flex;flex-wrap:wrap;gap:12px 32px}
.facts dd{margin:0;color:var(--ink);font-size:17px;font-weight:600}
.badges{display:grid;grid-template-columns:repeat(3,1fr);gap:8px}
.badges .card{display:grid;justify-items:center;align-content:start;margin:0;padding:12px 4px;text-align:center}
.badges b,.career b{color:var(--ink)}
.career{width:100%;border-collapse:collapse}
.career th,.career td{padding:8px 0 8px 12px;text-align:right;white-space:nowrap}
.career tr>:first-child{padding-left:0;text-align:left}
.career .club{width:100%;text-align:left;white-space:normal}
.career td,.career tfoot th{border-top:1px solid var(--hairline)}
.confirmed{color:var(--accent)}
.share{padding:4px 0 12px;border-top:1px solid var(--hairline)}
.share p{margin:8px 0}
.share img,.share video{display:block;width:100%;height:auto;max-height:560px;border-radius:12px;background:var(--surface);object-fit:contain}
</style>`;
