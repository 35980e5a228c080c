import { getUserCollection } from '../../functions/src/documents';

export const CASTING = {
  createdAt: Date.parse('2027-01-01T08:00:00Z'),
  lines: [7, 7, 7, 7, 7, 7],
  primary: 1,
  transformed: null,
  question: '搬家?',
};

export async function readServerRecord(uid, collectionName, id) {
  return (await getUserCollection(uid, collectionName).doc(id).get()).data();
}
