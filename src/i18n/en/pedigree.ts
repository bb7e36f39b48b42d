export const pedigree = {
  title: 'Pedigree',
  generation: ['Parents', 'Grandparents', 'Great-grandparents', 'Great-great-grandparents'],
  grandparent: {
    sire: { sire: "Sire's sire", dam: "Sire's dam" },
    dam: { sire: "Dam's sire", dam: "Dam's dam" },
  },
  add: (relation: string) => `Add: ${relation}`,
  parentOf: (role: string, child: string) => `${role} of ${child}`,
  earlier: 'Two more generations',
  known: (known: number, places: number) => `${known} of ${places} ancestors known`,
  repeated: 'Repeated',
  repeatedKey: 'Marked ancestors appear more than once.',
};
