/** Wright's formula taken literally: list every path from each parent and try every pair. */
export function enumeratePaths(animals, maxSteps = 5) {
  const byId = new Map(animals.map((animal) => [animal.id, animal]));
  const known = new Map();

  function pathsFrom(id) {
    const paths = byId.has(id) ? [[id]] : [];
    for (let i = 0; i < paths.length; i++) {
      const path = paths[i];
      if (path.length > maxSteps) continue;
      const { sireId, damId } = byId.get(path[path.length - 1]);
      if (byId.has(sireId)) paths.push([...path, sireId]);
      if (byId.has(damId)) paths.push([...path, damId]);
    }
    return paths;
  }

  function shares(sireId, damId) {
    const terms = new Map();
    const damPaths = pathsFrom(damId);
    for (const sirePath of pathsFrom(sireId)) {
      const ancestor = sirePath[sirePath.length - 1];
      for (const damPath of damPaths) {
        if (damPath[damPath.length - 1] !== ancestor) continue;
        if (sirePath.some((id) => id !== ancestor && damPath.includes(id))) continue;
        const term = 0.5 ** (sirePath.length + damPath.length - 1) * (1 + inbreeding(ancestor));
        terms.set(ancestor, (terms.get(ancestor) ?? 0) + term);
      }
    }
    return terms;
  }

  const offspring = (sireId, damId) =>
    [...shares(sireId, damId).values()].reduce((sum, term) => sum + term, 0);

  function inbreeding(id) {
    if (!known.has(id)) known.set(id, offspring(byId.get(id).sireId, byId.get(id).damId));
    return known.get(id);
  }

  return { inbreeding, offspring, shares };
}
