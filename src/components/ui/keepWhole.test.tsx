const { keepWhole } = jest.requireActual('./keepWhole');

test.each([
  ['Máximo para H18-0949 (Huacaya)', 'Máximo para H18-^0949 (Huacaya)'],
  ['DEMO-A-1 – Killa · 14 meses · 2.5 kg', 'DEMO-^A-^1 – Killa · 14_meses · 2.5_kg'],
  ['3 machos - 2 hembras', '3 machos - 2 hembras'],
])('%s wraps only where it may', (text, shown) => {
  expect(keepWhole(text).replaceAll('\u2060', '^').replaceAll('\u00a0', '_')).toBe(shown);
});
