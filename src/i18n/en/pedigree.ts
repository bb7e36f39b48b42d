export const pedigree = {
  title: 'Pedigree',
  generation: ['Parents', 'Grandparents', 'Great-grandparents'],
  repeated: 'Repeated',
  repeatedKey: 'Marked ancestors appear more than once.',
};
