import type { Locale } from '@/i18n/locale';
import type { CalendarDay, Preferences } from '@/models/types';

import { Html, markup, unbroken } from './html';
import { PAGE_STYLE } from './pageStyle';

export interface Letterhead {
  settings: Preferences;
  today: CalendarDay;
  locale: Locale;
}

interface Content {
  title: string;
  /** What each page must name, in case the pages are parted. */
  subject: string;
  /** A browser names the PDF after this. */
  fileName: string;
  body: Html;
}

/** An A4 document. It is one table, since only a table's head is printed again on every page. */
export function printedPage(
  { settings, today, locale }: Letterhead,
  { title, subject, fileName, body }: Content,
): string {
  const { t, format } = locale;
  const { farmName, contactLine } = settings;
  return markup`<!DOCTYPE html>
<html lang="${locale.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${fileName}</title>
  <style>${PAGE_STYLE}</style>
</head>
<body><table class="page">
  <thead><tr><td><header>
    <div><p class="farm">${farmName ?? title}</p><p class="contact">${contactLine}</p></div>
    <p class="issued">${farmName !== null && `${title} · `}${unbroken(subject)}<br>${t.pdf.issued(format.day(today))}</p>
  </header></td></tr></thead>
  <tbody><tr><td>${body}</td></tr></tbody>
</table></body>
</html>`.markup;
}
