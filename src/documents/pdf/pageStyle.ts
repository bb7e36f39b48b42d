import { palette } from '@/theme';

import { Html } from './html';

// The phone's own fonts, because Android prints without waiting for others to load.
const SERIF = `Lora, Georgia, 'Noto Serif', serif`;
const SANS = `Inter, Roboto, 'Helvetica Neue', Arial, sans-serif`;
const LINE = `1px solid ${palette.border}`;

export const PAGE_STYLE = new Html(`
@page { size: A4; margin: 14mm;
  @bottom-right { content: counter(page) ' / ' counter(pages); color: ${palette.secondaryText}; font: 11px ${SANS}; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${palette.text}; font: 13px/1.35 ${SANS}; overflow-wrap: break-word; }
p, h1, h2, dl, dd { margin: 0; }
header { display: flex; justify-content: space-between; align-items: flex-end; margin-bottom: 12px; padding-bottom: 8px;
  border-bottom: 3px solid ${palette.action}; }
.farm { min-width: 0; color: ${palette.action}; font: 600 20px ${SERIF}; }
header > div { min-width: 0; }
  .issued { flex: none; max-width: 50%; margin-left: 16px; text-align: right; }
h1 { margin: 0 0 12px; font: 600 30px/1.15 ${SERIF}; }
h2 { margin: 18px 0 8px; color: ${palette.action}; font: 600 17px ${SERIF}; break-after: avoid; }
dt, th, .note, .issued, .contact { color: ${palette.secondaryText}; font-size: 11px; font-weight: 400; }

.facts { display: flex; flex-wrap: wrap; padding: 6px 4px; border-radius: 12px; background: ${palette.card}; }
.facts div { width: 25%; padding: 5px 12px; }
dd { font-weight: 600; }

.unbroken { display: inline-block; max-width: 100%; }
.whole { break-inside: avoid; }
.generations, .branch, .inbreeding { display: flex; align-items: center; }
.generations span { flex: 1; padding: 0 0 2px 20px; }
.generations span:first-child { padding-left: 0; }
.parents { flex: none; }
.box { flex: none; width: 30%; padding: 4px 10px; border: ${LINE}; border-radius: 8px; }
.box b { display: block; }
.box.unknown { border-style: dashed; color: ${palette.secondaryText}; }
.box.repeated { border: 2px solid ${palette.onCaution}; background: ${palette.caution}; }
.branch { position: relative; }
.branch > .box { margin: 2px 0; }
.branch > .stub { flex: none; width: 10px; border-top: ${LINE}; }
.branch > .parents { flex: 1; min-width: 0; }
.parents > .branch { padding-left: 10px; }
.parents > .branch::before { content: ''; position: absolute; left: 0; width: 10px; height: 50%; border-left: ${LINE}; }
.parents > .branch:first-child::before { top: 50%; border-top: ${LINE}; }
.parents > .branch:last-child::before { top: 0; border-bottom: ${LINE}; }
.parents > .branch > .box { width: 47.5%; }
.parents .parents > .branch > .box { display: flex; flex-direction: row-reverse; flex-wrap: wrap-reverse;
  justify-content: space-between; align-items: center; width: 100%; padding: 4px 8px; font-size: 12px; }
.parents .parents b { flex: auto; min-width: 0; }
.parents .parents .note { font-size: 9px; }

.figure { flex: none; margin-right: 16px; padding: 6px 16px; border-radius: 12px; background: ${palette.card};
  font: 600 26px ${SERIF}; }

table { width: 100%; border-collapse: collapse; }
td { padding: 0; font-size: 13px; }
.page { table-layout: fixed; }
.data th, .data td { padding: 4px 8px; border-bottom: 1px solid ${palette.hairline}; text-align: right; }
.data th { border-bottom: ${LINE}; vertical-align: bottom; }
.data th:first-child, .data td:first-child { padding-left: 0; text-align: left; white-space: nowrap; }
.data tr { break-inside: avoid; }
.key { margin-top: 4px; }
.count th, .count td { padding: 4px; }
.count tbody tr:last-child td, .count td:last-child, .lines .main td:not(.note) { font-weight: 600; }
.lines td { padding-top: 3px; padding-bottom: 3px; }
.lines .note { width: 50%; font-size: 11px; text-align: left; }
.data.lines td:first-child { white-space: normal; }
.data.lines .part td:first-child { padding-left: 16px; }
.plots { display: flex; }
.plots > div { width: 50%; padding-right: 24px; }
.plots svg { display: block; width: 260px; height: 160px; margin: 4px 0; }
  .pen { break-inside: avoid; }
  .pen th, .pen td { text-align: left; }
  .pen tbody td { height: 30px; border-bottom: ${LINE}; }
  .pen td:first-child { white-space: normal; }
  .pen .blank { border-left: ${LINE}; }
  .pairs th:first-child { width: 26%; }
  .pairs th:nth-child(2) { width: 15%; }
  .pairs .blank { width: 17%; }
  .animals tbody td { height: 42px; padding-top: 2px; padding-bottom: 2px; }
  .animals th:first-child, .animals th:nth-child(6) { width: 5%; }
  .animals th:nth-child(2) { width: 24%; }
  .animals th:last-child { width: 28%; }
`);
