// The parts of a written workbook besides its sheets and their texts.
import { escape } from 'html-escaper';

const SCHEMAS = 'http://schemas.openxmlformats.org';
export const SHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats';

/** Each cell style's place in the list below. Text has Excel's text format, so that 007 and 11-3 survive an edit. */
export const STYLE = {
  number: 0,
  word: 0,
  hidden: 0,
  text: 1,
  prose: 2,
  day: 3,
  money: 4,
  percent: 5,
  heading: 6,
};

const cellStyle = (format: number, font = 0, inner = '') =>
  `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1">${inner}</xf>`;
const font = (weight: string) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const STYLES = [
  '<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>',
  `<fonts count="2">${font('')}${font('<b/>')}</fonts>`,
  '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  '<cellXfs count="7">',
  ...[cellStyle(0), cellStyle(49), cellStyle(49, 0, '<alignment wrapText="1"/>')],
  ...[cellStyle(164), cellStyle(2), cellStyle(10), cellStyle(0, 1)],
  '</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
];

const documentOf = (root: string, namespace: string, inner: string[], more = '') =>
  `<?xml version="1.0" encoding="UTF-8"?><${root} xmlns="${namespace}"${more}>${inner.join('')}</${root}>`;

const relationsOf = (targets: [kind: string, path: string][]) =>
  documentOf(
    'Relationships',
    `${SCHEMAS}/package/2006/relationships`,
    targets.map(
      ([kind, path], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
    ),
  );

/** By path, for sheets that are `xl/worksheets/sheet1.xml` and so on. */
export function frameParts(sheetNames: readonly string[]): Record<string, string> {
  const parts: [string, string][] = [
    ...sheetNames.map((_, index): [string, string] => ['worksheet', `worksheets/sheet${index + 1}.xml`]),
    ['styles', 'styles.xml'],
    ['sharedStrings', 'sharedStrings.xml'],
  ];
  const typeOf = ([kind, path]: string[]) =>
    `<Override PartName="/xl/${path}" ContentType="${TYPE}-officedocument.spreadsheetml.${kind}+xml"/>`;
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escape(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': documentOf('Types', `${SCHEMAS}/package/2006/content-types`, [
      `<Default Extension="rels" ContentType="${TYPE}-package.relationships+xml"/>`,
      '<Default Extension="xml" ContentType="application/xml"/>',
      ...[['sheet.main', 'workbook.xml'], ...parts].map(typeOf),
    ]),
    '_rels/.rels': relationsOf([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': documentOf(
      'workbook',
      SHEET_NAMESPACE,
      ['<bookViews><workbookView/></bookViews><sheets>', ...sheets, '</sheets>'],
      ` xmlns:r="${RELATIONS}"`,
    ),
    'xl/_rels/workbook.xml.rels': relationsOf(parts),
    'xl/styles.xml': documentOf('styleSheet', SHEET_NAMESPACE, STYLES),
  };
}
