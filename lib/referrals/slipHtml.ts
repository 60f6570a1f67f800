import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import type { Language } from '@/lib/i18n/languages';
import { COLORS } from '@/lib/theme';

import type { ReferralSlip, SlipEntry } from './slip';

// Emphasis comes from borders and weight, since printers drop backgrounds and many print in black only.
const STYLE = `
  @page { margin: 12mm; }
  body { margin: 0; font: 10pt/1.3 system-ui, sans-serif; color: #111; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 12pt;
    padding-bottom: 8pt; margin-bottom: 10pt; border-bottom: 2pt solid ${COLORS.primary}; }
  h1 { margin: 0; font-size: 20pt; color: ${COLORS['primary-strong']}; }
  h2 { margin: 0; font-size: 16pt; }
  h3 { margin: 0 0 3pt; font-size: 11pt; }
  p { margin: 0; color: ${COLORS['text-muted']}; }
  section { margin-top: 10pt; }
  .urgency { flex: none; padding: 4pt 14pt; border: 2pt solid; border-radius: 99pt; font-size: 14pt; font-weight: 700; }
  .routine { color: ${COLORS.neutral}; }
  .urgent { color: ${COLORS.warning}; }
  .emergency, .red-flags { color: ${COLORS.danger}; }
  .red-flags, .notes { padding: 7pt 10pt; border: 1.5pt solid; border-radius: 6pt; }
  .notes { height: 54pt; border: 0.75pt solid ${COLORS['text-muted']}; break-inside: avoid; }
  dl { margin: 0; }
  dl div { display: flex; gap: 8pt; padding: 2pt 0; border-bottom: 0.5pt solid #ccc; break-inside: avoid; }
  dt { flex: 0 0 22%; color: ${COLORS['text-muted']}; }
  dd { margin: 0; font-weight: 600; }
  .answers dl { font-size: 9pt; columns: 2; column-gap: 20pt; }
  .answers dt { flex: 1; }
  .answers dd { max-width: 50%; text-align: right; }
`;

/** Line breaks in a reason could push the slip onto a second page. */
function joinLines(text: string): string {
  return text.replace(/\s*\n\s*/g, ' · ');
}

function renderEntries(entries: SlipEntry[]): string {
  const rows = entries.map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(joinLines(value))}</dd></div>`,
  );
  return `<dl>${rows.join('')}</dl>`;
}

function renderSection(className: string, title: string, contentHtml: string): string {
  return `<section class="${className}"><h3>${escapeHtml(title)}</h3>${contentHtml}</section>`;
}

/** A self-contained page for the system's print service. Every text is escaped. */
export function renderSlipHtml(t: TFunction, slip: ReferralSlip, language: Language): string {
  const { redFlags, screening } = slip;
  const title = escapeHtml(t('referrals.slip.title'));
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header>
    <div><h1>${title}</h1><p>${escapeHtml(slip.organizationName)}</p><p>${escapeHtml(slip.date)}</p></div>
    <div class="urgency ${escapeHtml(slip.urgency)}">${escapeHtml(t(`common.urgency.${slip.urgency}`))}</div>
  </header>
  <h2>${escapeHtml(slip.patientName)}</h2>
  ${slip.patientDetails.map((line) => `<p>${escapeHtml(line)}</p>`).join('')}
  ${redFlags.length > 0 ? renderSection('red-flags', t('referrals.slip.redFlags'), escapeHtml(redFlags.join(' · '))) : ''}
  <section>${renderEntries(slip.entries)}</section>
  ${screening ? renderSection('answers', screening.title, renderEntries(screening.entries)) : ''}
  ${renderSection('notes', t('referrals.slip.facilityNotes'), '')}
</body>
</html>`;
}
