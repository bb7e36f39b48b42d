// Visits every screen, dialog and empty state, checks each, and leaves its picture in .build/screens.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { measureLabel } from '@/i18n/labels';
import { createLocale } from '@/i18n/locale';

import { expect, test } from './app';

const AXE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
const TOAST_FADE_MS = 600;
const LONG_TAG = 'WM-2024-0000000001-W';
const LONG_NAME = 'Ñusta Sumaq Tika de la Cordillera Vilcanota';
const SHEET = `Arete;Nombre;Raza;Sexo;Padre;Madre;Categoría;Corral
${LONG_TAG};${LONG_NAME};Suri;H;DEMO-16;DEMO-15;Tui;1
P-1;;Llama;M;;;Tui;1
P-2;Sumaq;Suri;H;P-1;V-9;Tui;2`;

const wordsOf = (messages) =>
  typeof messages === 'object'
    ? Object.values(messages).flatMap(wordsOf)
    : (String(messages)
        .toLowerCase()
        .match(/\p{L}{3,}/gu) ?? []);
const spanishWords = new Set(wordsOf(createLocale('es').t));
const englishOnly = new Set(wordsOf(createLocale('en').t).filter((word) => !spanishWords.has(word)));
// Peru's currency, and two short names of Spanish months.
for (const word of ['pen', 'may', 'set']) englishOnly.delete(word);

/** A browser has no system text size, so this scales the app's own font rules as a phone would. */
function enlargeText(scale) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) style[property] = `${parseFloat(style[property]) * scale}px`;
    }
  }
}

/** Text that runs off the screen or out of its box, and controls too small for a thumb. */
function findLayoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll(
    '[dir=auto], [role=button], [role=radio], [role=checkbox], [role=menuitem]',
  )) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (!width) continue;
    const isControl = element.matches('[role=button], [role=radio], [role=checkbox], [role=menuitem]');
    if (isControl && Math.min(width, height) < 47.5) faults.push(`small: ${element.textContent}`);
    if (!element.closest('[data-testid=sideways]') && (left < 0 || right > innerWidth + 1))
      faults.push(`off screen: ${element.textContent}`);
    if (element.scrollWidth > element.clientWidth + 1) faults.push(`clipped: ${element.textContent}`);
  }
  return faults;
}

for (const [tag, width, textScale] of [
  ['en-US', 412, 1],
  ['es-PE', 360, 1],
  ['en-US', 320, 1],
  ['es-BO', 320, 1.5],
]) {
  test.describe(`${tag} at ${width} dp with text at ${textScale}`, () => {
    test.use({ locale: tag, viewport: { width, height: width > 360 ? 824 : 640 } });

    test('every screen is accessible, fits, and speaks one language', async ({ app, page }) => {
      const { t, language } = createLocale(tag);
      const folder = `.build/screens/${tag}-${width}`;
      rmSync(folder, { recursive: true, force: true });
      let count = 0;
      async function see(name, shown) {
        await expect(app.text(shown).first()).toBeVisible();
        await page.screenshot({ path: `${folder}/${String(++count).padStart(2, '0')}-${name}.png` });
        const { violations } = await page.evaluate(() =>
          axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
        );
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
        const text = await page.evaluate(
          () =>
            document.body.innerText +
            [...document.querySelectorAll('[aria-label]')].map((element) => ` ${element.ariaLabel}`),
        );
        expect.soft(text, name).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-|undefined|null|NaN/);
        if (language === 'es')
          expect
            .soft(
              wordsOf(text).filter((word) => englishOnly.has(word)),
              name,
            )
            .toEqual([]);
      }
      const scrollTo = (locator) =>
        locator.first().evaluate((element) => element.scrollIntoView({ block: 'start' }));

      await app.text(t.list.emptyTitle).waitFor();
      await page.evaluate(AXE);
      await page.evaluate(enlargeText, textScale);
      await see('empty', t.list.emptyTitle);
      await app.tap(t.list.menu);
      await see('menu', t.demo.title);
      await page.getByRole('menuitem', { name: t.demo.title }).click();
      await see('demo', t.demo.loadText);
      await app.tapInDialog(t.demo.load);
      await expect(app.text(t.demo.loaded)).toBeVisible();
      await expect(app.text(t.demo.loaded)).toBeHidden();
      await see('list', t.list.count(21, 25));
      await app.chip(t.status.Culled).click();
      await app.chip('Suri').click();
      await see('no-match', t.list.noMatch);
      await app.tap(t.list.clearFilters);

      await app.tap(t.list.filterAndSort);
      await app.radio(t.list.sort.coarsest).click();
      await see('filters', t.list.sortBy);
      await app.radio(t.category['Adult Female']).click();
      await app.tapInDialog(t.list.show(9));
      await see('list-sorted', t.list.sort.coarsest);
      await app.tap(t.list.clearFilters);

      await page.getByRole('searchbox').fill('yana');
      await see('list-hidden', t.list.hidden(1));
      await app.tap(t.list.clearText);
      await app.tap(t.field.flock);
      await see('flocks', 'DEMO-Tuis');
      await app.tapInDialog('DEMO-Madres');
      await app.tap(t.group.select);
      await app.tap(t.group.selectAll);
      await see('select', t.group.selected(12));
      await app.tap(t.group.chooseAction);
      await see('select-actions', t.group.printList);
      writeFileSync(
        `${folder}/list.pdf`,
        (await app.printed(page.getByRole('menuitem', { name: t.group.printList }))).pdf,
      );
      for (const action of ['mate', 'pregnant', 'move', 'die', 'treat']) {
        await app.tap(t.group.chooseAction);
        await page.getByRole('menuitem', { name: t.group.action[action] }).click();
        if (action === 'mate') {
          await app.tapRow('Tupaq');
          await see('group-kin', new RegExp(t.group.doubt.closeKin));
          await app.radio(t.group.days(60)).click();
        }
        await see(`group-${action}`, t.group.animals(12));
        if (action !== 'treat') await app.tapInDialog(t.action.cancel);
        if (action === 'mate') await app.tapInDialog(t.form.discard);
      }
      await app.field(t.field.product).fill('Ivermectina');
      await app.tapInDialog(t.group.saveFor(12));
      await app.tap(t.list.clearFilters);
      await app.menu(t.undo.change(t.group.action.treat, 12));
      await see('group-undo', t.undo.removes);
      await app.tapInDialog(t.action.cancel);

      await app.menu(t.report.title);
      await see('report', t.report.count);
      await app.tapRow(t.category.Herdsire);
      await scrollTo(app.text(t.report.byCategory));
      await see('report-categories', t.report.byCategory);
      await scrollTo(app.text(t.report.rates));
      await see('report-rates', t.report.rate.conceptions);
      await scrollTo(app.text(t.report.trends));
      await see('report-plots', t.report.trend.inherited.key);
      writeFileSync(`${folder}/report.pdf`, (await app.printed(t.detail.exportPdf)).pdf);
      await app.tapRow(t.report.shortlist.damsToReview);
      await see('report-dams', new RegExp(t.report.reason.noCria));
      await app.tap(t.action.back);
      await app.tap(t.action.back);

      await app.menu(t.shearing.title);
      await app.field(t.field.earTag).fill('demo-1');
      await see('shearing', t.shearing.fleeces(0));
      for (const weight of ['2.5', '3']) {
        await app.field(t.field.earTag).fill('killa');
        await app.field(measureLabel('fleeceWeightKg', 'kg', t)).fill(weight);
        await app.tap(t.shearing.saveAndNext);
        await expect(app.text(t.shearing.fleeces(1))).toBeVisible();
      }
      await see('shearing-replace', t.shearing.replace);
      await app.tapInDialog(t.shearing.replace);
      await scrollTo(app.text(t.shearing.fleeces(1)));
      await see('shearing-day', t.action.undo);
      await app.tap(`${t.action.undo}: DEMO-10 – Killa`);
      await page.waitForTimeout(TOAST_FADE_MS);
      await see('shearing-undone', t.shearing.putBack);
      await app.tap(t.shearing.putBack);
      await app.tap(t.action.back);

      await app.menu(t.mating.listTitle);
      await see('breeding-due', t.mating.longOverdue(1));
      await app.tap(t.mating.more);
      await see('breeding-more', t.matingFate.aborted);
      await app.tapInDialog(t.mating.registerCria);
      await see('register-cria', t.mating.fromMating(t.mating.daysBefore('335')));
      await app.button(new RegExp(`^${t.field.fiberColor}`)).click();
      await see('register-cria-color', t.form.otherColorName);
      await app.radio(t.color.White).click();
      await app.radio(t.mating.outcome.died).click();
      await app.chip(t.form.dayUnknown).click();
      await see('register-cria-died', t.mating.deathDate);
      await app.button(new RegExp(`^${t.field.birthDate}`)).click();
      await see('register-cria-month', t.form.chooseMonth);
      await app.tapInDialog(t.action.cancel);
      await app.tap(t.action.cancel);
      await app.tapInDialog(t.form.discard);
      await app.tap(t.mating.longOverdue(1));
      await see('breeding-overdue', t.mating.whatHappened);
      await app.button(t.mating.registerCria).first().click();
      await app.tap(t.mating.noTagYet);
      await app.radio(t.sex.F).click();
      await app.tap(t.action.save);
      await see('register-cria-sire', t.mating.daysBefore('400'));
      await app.tapInDialog(t.form.goBack);
      await app.tap(t.action.cancel);
      await app.tapInDialog(t.form.discard);
      await app.radio(`${t.mating.part.toCheck} 1`).click();
      await see('breeding-check', t.matingFate.empty);
      await app.tap(t.matingFate.pregnant);
      await page.waitForTimeout(TOAST_FADE_MS);
      await see('breeding-empty', t.mating.emptyPart.toCheck);
      await app.tap(t.action.undo);
      await app.radio(new RegExp(t.mating.part.toMate)).click();
      await see('breeding-mate', t.mating.record);
      await app.button(t.mating.record).first().click();
      await app.chip(t.mating.staysLonger).click();
      await see('mating-form', t.breeding.offspringInbreeding);
      await app.chip(t.mating.staysLonger).click();
      await app.tap(t.action.cancel);
      await app.tap(t.plan.title);
      await see('saved-plan', t.plan.placed(3, 3));
      await app.tap(t.plan.clear);
      await see('clear-plan', t.plan.clearText(3));
      await app.tapInDialog(t.action.cancel);
      await app.tap(t.plan.makeNew);
      await see('plan', t.plan.intro);
      await app.tap(t.plan.choose.sire);
      await see('plan-sires', t.plan.none);
      await app.tap(t.action.done);
      await app.tap(t.plan.make);
      await see('plan-result', t.plan.byChance);
      writeFileSync(`${folder}/pen-list.pdf`, (await app.printed(t.plan.penList)).pdf);
      for (let step = 0; step < 4; step++) await app.tap(t.action.back);

      await app.menu(t.csv.title);
      await see('import', t.csv.intro);
      await app.tap(t.csv.help);
      await scrollTo(app.text(t.csv.helpText));
      await see('import-help', t.csv.helpText);
      await app.pick(Buffer.from(SHEET, 'latin1'), t.csv.pickFile);
      await see('import-refused', t.csv.readAsWindows);
      await app.tap(t.csv.readAsWindows);
      await see('import-preview', t.csv.totals(2, 1));
      await app.button(/^Corral/).click();
      await see('import-column', t.csv.addToNotes);
      await app.radio(t.csv.addToNotes).click();
      await scrollTo(page.getByTestId('import-row'));
      await see('import-rows', t.csv.level.ok);
      await app.tap(t.csv.importValid);
      await see('import-open', t.csv.skipQuestion);
      await app.tapInDialog(t.csv.skipQuestion);
      await see('import-confirm', new RegExp(t.csv.leftOpen(1)));
      await app.tapInDialog(t.csv.importValid);
      await see('import-summary', t.csv.summary(2, 1));
      await app.pick('Arete;Nombre;Padre\nP-2;Sisa;ajeno\nDEMO-05;;ajeno', t.csv.pickFile);
      await app.chip(t.csv.update.animals(2)).click();
      await app.chip(t.csv.keepParents(1)).click();
      await see('import-update', t.csv.parent.unknown);
      await app.pick(
        'Arete;Estado;Padre;Corral\nDEMO-08;Activo;;1\nDEMO-20;Activo;;1\nDEMO-22;;tupaq;2',
        t.csv.pickFile,
      );
      await app.chip(t.csv.update.animals(3)).click();
      await app.tap(t.csv.columns(3));
      await scrollTo(app.button(t.csv.useLast(1)));
      await see('import-columns', t.csv.parent.unknown);
      await app.chip(t.csv.only.held).click();
      await scrollTo(app.chip(t.csv.only.held));
      await see('import-held', t.csv.hold.returns);
      await app.tap(t.action.back);

      await app.open(LONG_TAG);
      await see('detail-long', t.noneYet);
      writeFileSync(`${folder}/sheet-long.pdf`, (await app.printed(t.detail.exportPdf)).pdf);
      await app.tap(t.pedigree.title);
      await see('pedigree', t.pedigree.repeatedKey);
      await app.tapRow(t.pedigree.earlier);
      await see('pedigree-earlier', t.pedigree.generation[2]);
      await app.tap(t.action.back);
      await app.tap(t.action.delete);
      await see('delete', t.detail.deleteText);
      await app.tapInDialog(t.action.cancel);
      await app.tap(t.detail.toList);

      await app.open('DEMO-09');
      await see('detail-sire', t.records.matings(2));
      writeFileSync(`${folder}/sheet-sire.pdf`, (await app.printed(t.detail.print)).pdf);
      await app.tap(t.detail.toList);
      await app.open('DEMO-11');
      await see('detail-pregnant', t.mating.registerCria);
      await app.tapRow(new RegExp(`^${t.matingFate.pregnant}`));
      await see('mating-edit', t.field.resultDate);
      await app.tap(t.action.cancel);
      await app.tap(t.detail.toList);
      await app.open('DEMO-15');
      await see('detail', t.history.latest);
      writeFileSync(`${folder}/sheet.pdf`, (await app.printed(t.detail.print)).pdf);
      await scrollTo(app.text(t.detail.offspring));
      await see('detail-family', t.detail.offspring);
      await scrollTo(app.text(t.history.fiber));
      await see('detail-history', t.history.fiber);
      await scrollTo(app.text(t.history.treatments));
      await see('detail-treatments', 'Ivermectina');
      await app.tapRow('Ivermectina');
      await see('treatment-form', t.history.editTreatment);
      await app.tap(t.action.cancel);
      await app.tap(t.action.delete);
      await see('delete-blocked', t.detail.blockedTitle);
      await app.tapInDialog(t.action.close);
      await app.tap(t.breeding.matingCheck);
      await see('mating', t.breeding.group.otherColor);
      await app.open('Rumi');
      await see('mating-result', t.breeding.commonAncestors);
      await app.tap(t.breeding.anotherSire);
      await app.tap(t.action.back);

      await app.tap(t.history.addFiber);
      await app.field(measureLabel('micron', 'kg', t)).fill('99');
      await app.tap(t.action.save);
      await see('fiber-form', t.form.fixFields);
      await app.tap(t.action.cancel);
      await see('discard', t.form.discardTitle);
      await app.tapInDialog(t.form.discard);
      await app.tapRow(/^\D*30\D.*\d{4}|^Mar 30/);
      await see('condition-form', t.history.editCondition);
      await app.tap(t.action.delete);
      await see('delete-record', t.history.deleteTitle);
      await app.tapInDialog(t.action.cancel);
      await app.tap(t.action.cancel);

      await app.tap(t.action.edit);
      await see('form', t.form.editAnimal);
      await app.field(t.field.earTag).fill('DEMO-99');
      await scrollTo(app.text(t.field.flock));
      await see('form-flock', t.form.arrivalHint);
      await app.chip(t.form.dayUnknown).click();
      await scrollTo(app.text(t.form.birthYear));
      await see('form-approximate', t.form.birthMonth);
      await scrollTo(app.text(t.field.sire));
      await see('form-parents', t.field.dam);
      await app.radio(t.reproStatus.Pregnant).click();
      await scrollTo(app.text(t.field.reproStatus));
      await see('form-end', t.field.bredDate);
      await app.tapRow('Tupaq');
      await see('picker', t.form.chooseParent.sire);
      await app.tap(t.form.addAncestor);
      await see('ancestor', t.form.addAncestor);
      await app.tapInDialog(t.action.cancel);
      await app.tapRow('Tupaq');
      await app.open('Kuntur');
      await app.tap(t.action.save);
      await app.tap(t.detail.toList);

      await app.open('Kuntur');
      await app.tap(t.action.delete);
      await app.tap(t.detail.markAs(t.status.Sold));
      await app.field(t.field.buyer).fill('Feria de Sicuani');
      await see('sell-one', `${t.field.salePrice} (PEN)`);
      await app.tapInDialog(t.action.save);
      await page.waitForTimeout(TOAST_FADE_MS);
      await see('detail-sold', `${t.field.buyer}: Feria de Sicuani`);
      await page.clock.setSystemTime(Date.now() + 8 * 24 * 3600 * 1000);
      await app.tap(t.detail.toList);
      await app.tap(t.list.clearText);
      await see('reminder', t.backup.save);
      await app.menu(t.mating.listTitle);
      await app.tap(t.plan.title);
      await see('plan-stale', t.plan.placed(2, 3));
      await app.tap(t.plan.theseAgain(1));
      await expect(app.text(t.plan.dams(1))).toBeVisible();
      for (let step = 0; step < 3; step++) await app.tap(t.action.back);

      await app.menu(t.backup.title);
      await see('backup', t.backup.never);
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(t.backup.save)]);
      await see('backup-shared', t.backup.wasItSent);
      await app.tap(t.backup.itWasSent);
      await see('backup-made', t.backup.changesSince(0));
      await app.pick(readFileSync(await download.path()), t.backup.from.file.start, 'backup.zip');
      await see('restore', t.backup.from.file.title);
      await app.tapInDialog(t.backup.from.file.confirm);
      await see('restored', t.backup.restored);
      await app.menu(t.backup.title);
      await app.tap(t.backup.from.copy.start);
      await see('undo', t.backup.from.copy.holds);
      await app.tapInDialog(t.action.cancel);
      await app.tap(t.action.back);

      await app.menu(t.settings.title);
      await see('settings', t.settings.currency);
      await scrollTo(app.text(t.settings.yourData));
      await see('settings-data', t.settings.onlyCopy);
      await app.tap(t.demo.remove);
      await see('remove-demo', t.demo.removeTitle);
      await app.tapInDialog(t.action.cancel);
      await app.tap(t.erase.title);
      await see('delete-all', `• ${t.records.animals(27)}`);
      const word = language === 'es' ? 'BORRAR' : 'DELETE';
      await app.field(t.erase.typeWord(word)).fill(word);
      await app.tap(t.erase.confirm);
      await see('deleted', t.erase.done);

      const second = await page.context().newPage();
      await second.goto('/');
      await second.getByText(t.errors.title).waitFor();
      await second.screenshot({ path: `${folder}/${count + 1}-blocked.png` });
    });
  });
}
