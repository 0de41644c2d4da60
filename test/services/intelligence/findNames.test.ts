import { expect, test } from 'vitest';
import { findNames } from '../../../modules/intelligence/src/names';

test.each([
  ['Call Dr. Okafor about the results', ['person Okafor']],
  ['Ngozi will send the deck', ['person Ngozi']],
  ['Priya’s birthday is on Monday', ['person Priya']],
  ['Dinner with Sarah, Xiadani and Tom', ['person Sarah', 'person Xiadani', 'person Tom']],
  ['I met Ludwig van Beethoven.', ['person Ludwig van Beethoven']],
  ['Good morning Debra!', ['person Debra']],
  ['Take the train to Sintra', ['place Sintra']],
  [
    'We saw São Paulo, Brazil and the Lake District.',
    ['place São Paulo', 'place Brazil', 'place Lake District'],
  ],
  ['The dentist is at 12 Harley Street', ['place Harley Street']],
  ['Lisbon\nMaya Chen', ['place Lisbon', 'person Maya Chen']],
  ['下周去Lisbon开会', ['place Lisbon']],
  ['It is written in TypeScript', ['topic TypeScript']],
  ['Maya will do it. Mark is late. Bill the client.', ['person Maya', 'person Mark']],
  ['They live in Sydney', ['place Sydney']],
  [
    'We like our prices. The price is fair, but they hate our prices.',
    Array(3).fill('topic price'),
  ],
  ['The password is amber-kestrel-42 on flight TP 1353', []],
  ['Lisbon Offsite\nTrip To Madrid', ['place Lisbon', 'place Madrid']],
  ['We ate on King’s Road', ['place King’s Road']],
  ['Gate code\nIt is 7781', []],
  ['Frequently Asked Questions', []],
  ['Buy milk, eggs and turkey on Friday', []],
  ['Pay the bill in May', []],
  ['constructor __proto__ toString', []],
  ['Wir haben den Vertrag gestern mit der Firma besprochen und der Termin steht in der Woche', []],
  ['', []],
])('%j names %j', async (text, expected) => {
  const sure = (await findNames(text)).filter(({ type }) => type !== 'unsure');
  expect(sure.map(({ type, name }) => `${type} ${name}`)).toEqual(expected);
});
