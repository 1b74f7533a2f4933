import {colors} from '../../../domain/colors';
import {html} from './html';

const COLOR_VARIABLES = Object.entries(colors)
  .map(([name, value]) => `--${name}:${value}`)
  .join(';');

// prettier-ignore
export const BASE_STYLE = html`<style>
:root{${COLOR_VARIABLES};color-scheme:dark}
*{box-sizing:border-box}
body{margin:0 auto;max-width:560px;padding:0 16px 48px;background:var(--canvas);color:var(--body);font:15px/22px Inter,system-ui,sans-serif;overflow-wrap:anywhere}
header{display:flex;align-items:center;gap:6px;height:64px;color:var(--ink);font-size:22px;font-weight:700;letter-spacing:-.6px}
h1{margin:16px 0 8px;color:var(--ink);font-size:28px;line-height:34px;letter-spacing:-.6px}
h2{margin:24px 0 8px;color:var(--ink);font-size:17px}
a{color:var(--ink)}
li+li{margin-top:8px}
label{display:block;margin:20px 0 8px;font-size:13px;font-weight:600}
input{width:100%;min-height:52px;padding:0 16px;border:1px solid var(--outline);border-radius:8px;background:var(--surface);color:var(--ink);font:inherit;font-size:16px}
button,.button{display:flex;align-items:center;justify-content:center;width:100%;min-height:52px;margin-top:12px;border:0;border-radius:8px;background:var(--ink);color:var(--canvas);font:inherit;font-size:17px;font-weight:600;text-decoration:none;cursor:pointer}
.secondary{background:var(--raised);color:var(--ink)}
.danger{background:var(--dangerWash);color:var(--danger)}
.card{margin:16px 0;padding:16px;border-radius:12px;background:var(--surface)}
ul.card{padding-left:32px}
.muted{color:var(--muted);font-size:13px;line-height:18px}
.error{color:var(--danger)}
</style>`;
