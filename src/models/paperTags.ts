// Papers often give an ancestor only a name, which then makes its tag.
import type { AnimalInput, AnimalIssues } from './animalRules';
import { animalLabel, freeTag, tagOfName } from './earTag';
import type { Herd } from './herd';
import { wordKey } from './text';

const goesByName = ({ isAncestorOnly, earTag }: AnimalInput) => isAncestorOnly && earTag === '';

export function tagToStore(id: string, input: AnimalInput, herd: Herd): string {
  return goesByName(input)
    ? freeTag(tagOfName(input.name ?? ''), (tag) => (herd.withTag(tag)?.id ?? id) !== id)
    : input.earTag;
}

/** One ancestor entered twice would hide the inbreeding that comes through him. */
export function checkPaperName(id: string, input: AnimalInput, herd: Herd): AnimalIssues {
  const { name, sex } = input;
  if (!goesByName(input)) return {};
  if (name === null) return { earTag: undefined, name: { code: 'required' } };
  if (name === herd.get(id)?.name) return {};
  const key = wordKey(name);
  const namesake = herd.animals.find(
    (other) => other.id !== id && other.sex === sex && wordKey(other.name ?? other.earTag) === key,
  );
  return namesake ? { name: { code: 'nameUsed', animal: animalLabel(namesake), id: namesake.id } } : {};
}
